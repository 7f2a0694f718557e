import { t } from 'i18next';
import { useSelector } from 'react-redux';

import { useFeedback } from '@components';
import { ANALYSIS_MS, type AnalysisSummary } from '@domain/analysis';
import { localDateTime } from '@domain/dates/days';
import { usePhone } from '@hooks/usePhone';
import { refusalText } from '@hooks/useRecordActions';
import { ApiError } from '@services/api/errors';
import { requestAnalysis } from '@services/requestAnalysis';
import type { State } from '@store/core';
import { type Analysis, analysisChanged } from '@store/slices/activity';

type Outcome = Pick<Analysis, 'failure' | 'unsaved'>;

const CAUSES: Record<string, 'timeout' | 'empty' | 'limit'> = {
  timeout: 'timeout',
  aiTimeout: 'timeout',
  aiEmpty: 'empty',
  aiLimit: 'limit',
};

const failureText = (error: unknown): string => {
  const cause = error instanceof ApiError ? (error.code ?? error.kind) : '';
  return cause === 'offline'
    ? t('common.needsConnection')
    : t(`review.analyse.failures.${CAUSES[cause] ?? 'failed'}`, {
        minutes: ANALYSIS_MS / 60_000,
      });
};

type Analyser = {
  /** The latest one since the app opened. It goes on when its screen is left. */
  analysis: Analysis | null;
  analyse: (summary: AnalysisSummary) => Promise<void>;
};

/** Sends a summary, and keeps the answer as an Insight. A failure saves nothing. */
export const useAnalysis = (isOnScreen: () => boolean): Analyser => {
  const { store, call, save, now } = usePhone();
  const { notify } = useFeedback();
  const analysis = useSelector((state: State) => state.activity.analysis);

  const keep = async (
    text: string,
    { range }: AnalysisSummary,
  ): Promise<Outcome> => {
    const result = await save('insights', {
      text,
      createdAt: localDateTime(now()),
      rangeStart: range.from,
      rangeEnd: range.to,
    });
    return result.ok ? {} : { failure: refusalText(result), unsaved: text };
  };

  const analyse = async (summary: AnalysisSummary): Promise<void> => {
    const { activity, session } = store.getState();
    if (activity.analysis?.isUnderWay) {
      return;
    }
    const { range } = summary;
    const isSignedIn = (): boolean => store.getState().session === session;
    store.dispatch(analysisChanged({ range, isUnderWay: true }));
    const outcome = await requestAnalysis(call, summary, isSignedIn).then(
      text => (isSignedIn() ? keep(text, summary) : null),
      (error): Outcome => ({ failure: failureText(error) }),
    );
    if (outcome && isSignedIn()) {
      store.dispatch(analysisChanged({ range, isUnderWay: false, ...outcome }));
      if (!isOnScreen()) {
        notify(t(`review.analyse.${outcome.failure ? 'notReady' : 'ready'}`));
      }
    }
  };

  return { analysis, analyse };
};
