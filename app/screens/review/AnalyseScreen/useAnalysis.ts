import { useRef, useState } from 'react';

import { t } from 'i18next';

import type { Summary } from '@domain/analysis';
import { localDateTime } from '@domain/dates/days';
import { useApi } from '@hooks/useApi';
import { refusalText } from '@hooks/useRecordActions';
import { useRecordWriter } from '@hooks/useRecordWriter';
import { ApiError } from '@services/api/errors';

type State = {
  isBusy?: boolean;
  failure?: string;
  /** An answer that the device could not store, so that it can still be read. */
  unsaved?: string;
};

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
    : t(`review.analyse.failures.${CAUSES[cause] ?? 'failed'}`);
};

/** Sends a summary, and keeps the answer as an Insight. A failure saves nothing. */
export const useAnalysis = (): State & {
  analyse: (summary: Summary) => Promise<void>;
} => {
  const api = useApi();
  const records = useRecordWriter();
  const [state, setState] = useState<State>({});
  const isRunning = useRef(false);

  const run = async (summary: Summary): Promise<State> => {
    const { text } = await api.call<{ text: string }>(
      'POST',
      '/ai/analyse',
      summary,
    );
    if (!text.trim()) {
      return { failure: t('review.analyse.failures.empty') };
    }
    const result = await records.save('insights', {
      text,
      createdAt: localDateTime(records.now()),
      rangeStart: summary.range.from,
      rangeEnd: summary.range.to,
    });
    return result.ok ? {} : { failure: refusalText(result), unsaved: text };
  };

  const analyse = async (summary: Summary): Promise<void> => {
    if (!isRunning.current) {
      isRunning.current = true;
      setState({ isBusy: true });
      setState(
        await run(summary).catch(error => ({ failure: failureText(error) })),
      );
      isRunning.current = false;
    }
  };

  return { ...state, analyse };
};
