import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { DateField, Stack } from '@components';

import type { Search } from './search';

type DaysFieldProps = { search: Search; onChange: (search: Search) => void };

/** The first and last day of a search, either of which may be left open. */
export const DaysField = ({ search, onChange }: DaysFieldProps): ReactNode => {
  const { t } = useTranslation();
  return (
    <Stack row align="flex-start">
      {(['from', 'to'] as const).map(end => (
        <Stack key={end} grow>
          <DateField
            label={t(`timeline.${end}`)}
            placeholder={t('timeline.anyDay')}
            value={search[end] ?? null}
            onChange={day => onChange({ ...search, [end]: day })}
            onClear={() => onChange({ ...search, [end]: undefined })}
          />
        </Stack>
      ))}
    </Stack>
  );
};
