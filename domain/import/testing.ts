import { ledgerOf } from '../ledger/build';
import { finish } from '../work';
import { openFiles, readFiles } from './files';
import { previewOf } from './preview';

export const USER = '00000000-0000-4000-8000-000000000001';

/** Reads files, each given as its text, as the screen does. */
export const readTexts = (texts, answers = {}, account = {}) => {
  const { files, refused } = finish(
    openFiles([texts].flat().map(text => ({ name: 'a.csv', text }))),
  );
  const { readings, candidates } = finish(
    readFiles(
      files,
      files.map(() => answers),
      { ledger: ledgerOf({}), userId: USER, history: [], ...account },
    ),
  );
  const choices = { takesRefunds: false, picked: new Map() };
  return {
    ...previewOf(candidates ?? [], choices, 'USD'),
    files,
    problem: refused[0]?.problem,
    questions: readings[0]?.questions,
    isDirectionGuessed: readings[0]?.isDirectionGuessed,
    candidates,
    /** Each row as `day amount currency note`, or as why it is left out. */
    rows: candidates?.map(
      ({ entry: { day, amount, currency }, note, leftOut }) =>
        leftOut ?? `${day} ${amount} ${currency} ${note}`.trim(),
    ),
  };
};
