import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { ChipsField, SelectField, Stack, Text } from '@components';
import { CHOSEN_ROLES, withColumn } from '@domain/import/read';

import type { FileReading } from './useReading';

/** Which column holds what, once for each layout. */
export const ColumnFields = ({
  reading: { files, readings, answers, answer },
}: {
  reading: FileReading;
}): ReactNode => {
  const { t } = useTranslation();
  return readings.map(({ costsArePositive }, file) => {
    const { name, layout } = files[file];
    const { header, sample, key } = layout;
    if (files.findIndex(other => other.layout.key === key) < file) {
      return null;
    }
    const columns = answers[file].columns ?? layout.columns;
    const options = [
      { value: undefined, label: t('common.none') },
      ...(header.length > 0 ? header : sample[0]).map((_, at) => ({
        value: at,
        label: header[at] || t('dataImport.columns.nth', { number: at + 1 }),
        hint: sample.find(cells => cells[at])?.[at].slice(0, 60),
      })),
    ];
    return (
      <Stack key={file} gap={12}>
        {files.length > 1 && <Text variant="strong">{name}</Text>}
        {CHOSEN_ROLES.map(role => (
          <SelectField
            key={role}
            label={t(`dataImport.columns.${role}`)}
            options={options}
            value={columns[role]}
            onChange={at =>
              answer(file, { columns: withColumn(columns, role, at) })
            }
          />
        ))}
        <ChipsField
          label={t('dataImport.columns.sign')}
          options={[
            { value: false, label: t('dataImport.columns.negative') },
            { value: true, label: t('dataImport.columns.positive') },
          ]}
          value={costsArePositive}
          onChange={value => answer(file, { costsArePositive: value })}
        />
      </Stack>
    );
  });
};
