import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import {
  optionsOf,
  Chip,
  ChipsField,
  currencyOptions,
  SelectField,
  Stack,
  Text,
} from '@components';
import type { Answers, FileQuestion } from '@domain/import/read';
import { LIMITS } from '@domain/limits';
import { useViewer } from '@hooks/useViewer';

import type { FileReading } from './useReading';

type QuestionFieldProps = {
  question: FileQuestion;
  people: string[];
  /** A date as the file writes it. */
  example: string;
  answers: Answers;
  onAnswer: (answers: Answers) => void;
};

const QuestionField = ({
  question,
  people,
  example,
  answers,
  onAnswer,
}: QuestionFieldProps): ReactNode => {
  const { t } = useTranslation();
  const { today, currency: home } = useViewer();
  const label = t(`dataImport.questions.${question}`, { example });
  const placeholder = t('dataImport.questions.choose');
  const thisYear = Number(today.slice(0, 4));

  switch (question) {
    case 'order':
      return (
        <ChipsField
          label={label}
          options={optionsOf(['dmy', 'mdy'], 'dataImport.questions')}
          value={answers.order}
          onChange={order => onAnswer({ order })}
        />
      );
    case 'year':
      return (
        <SelectField
          label={label}
          placeholder={placeholder}
          options={Array.from({ length: LIMITS.periodYears }, (_, back) => ({
            value: thisYear - back,
            label: String(thisYear - back),
          }))}
          value={answers.year}
          onChange={year => onAnswer({ year })}
        />
      );
    case 'currency':
      return (
        <Stack align="flex-end" row>
          <Stack grow>
            <SelectField<string | undefined>
              label={label}
              placeholder={placeholder}
              options={currencyOptions(home)}
              value={answers.currency}
              onChange={currency => onAnswer({ currency })}
            />
          </Stack>
          {!answers.currency && (
            <Chip label={home} onPress={() => onAnswer({ currency: home })} />
          )}
        </Stack>
      );
    case 'me':
      return (
        <ChipsField
          label={label}
          options={people.map(name => ({ value: name, label: name }))}
          value={answers.me}
          onChange={me => onAnswer({ me })}
        />
      );
  }
};

/** What the files cannot tell, once for each layout. An answer stays in view, also a remembered one. */
export const Questions = ({
  reading: { files, readings, answers, answer },
}: {
  reading: FileReading;
}): ReactNode =>
  readings.map(({ questions, people }, file) => {
    const { name, layout } = files[file];
    const isFirstToAsk = (question: FileQuestion): boolean =>
      file ===
      readings.findIndex(
        (other, index) =>
          files[index].layout.key === layout.key &&
          other.questions.includes(question),
      );
    const own = questions.filter(each => each === 'year' || isFirstToAsk(each));
    return (
      own.length > 0 && (
        <Stack key={file} gap={12}>
          {files.length > 1 && <Text variant="strong">{name}</Text>}
          {own.map(question => (
            <QuestionField
              key={question}
              question={question}
              people={people}
              example={layout.sample[0][layout.columns.date ?? 0]}
              answers={answers[file]}
              onAnswer={given => answer(file, given)}
            />
          ))}
        </Stack>
      )
    );
  });
