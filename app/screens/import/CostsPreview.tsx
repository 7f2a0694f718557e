import { type ReactNode, useMemo, useState } from 'react';

import { useTranslation } from 'react-i18next';

import {
  Hint,
  Banner,
  Chip,
  ListScreen,
  Section,
  Stack,
  SwitchField,
  Text,
} from '@components';
import { format } from '@config/format';
import {
  draftsOf,
  GROUPS,
  type GroupName,
  isTaken,
  previewOf,
} from '@domain/import/preview';
import { hasLostLetters } from '@domain/import/spellings';
import { useLedger } from '@hooks/useLedger';
import { useViewer } from '@hooks/useViewer';

import { CandidateRow } from './CandidateRow';
import { CloseButton } from './CloseButton';
import { ColumnFields } from './ColumnFields';
import { PreviewFooter } from './FlowFooter';
import { Questions } from './Questions';
import { MonthsChart, Summary } from './Summary';
import type { ImportFlow } from './useImportFlow';
import { useReading } from './useReading';
import { counted, refusedText } from './words';

/** What the exports of banks and other apps would add, and what they leave out. */
export const CostsPreview = ({ flow }: { flow: ImportFlow }): ReactNode => {
  const { t } = useTranslation();
  const ledger = useLedger();
  const { userId, currency } = useViewer();
  const reading = useReading(flow.files);
  const { files, refused, candidates, progress, takesRefunds } = reading;
  const [picked, setPicked] = useState<ReadonlyMap<string, boolean>>(new Map());
  const [chosenGroup, setGroup] = useState<GroupName>('cost');
  const [showsColumns, setShowsColumns] = useState(false);

  const choices = useMemo(
    () => ({ takesRefunds, picked }),
    [takesRefunds, picked],
  );
  const preview = useMemo(
    () => candidates && previewOf(candidates, choices, currency),
    [candidates, choices, currency],
  );
  const garbled = useMemo(
    () =>
      flow.files.filter(
        ({ name, text }) =>
          files.some(file => file.name === name) && hasLostLetters(text),
      ),
    [flow.files, files],
  );
  const groups = GROUPS.filter(name => preview?.groups.has(name));
  const group = groups.includes(chosenGroup) ? chosenGroup : groups[0];
  const taken = preview?.taken ?? [];

  const handleImport = async (): Promise<void> => {
    if (await flow.store(draftsOf(taken, ledger, userId))) {
      await reading.remember();
    }
  };

  const header = (
    <>
      {refused.map((file, index) => (
        <Banner key={index} isError text={refusedText(file)} />
      ))}
      {garbled.map(({ name }, index) => (
        <Banner key={index} text={t('dataImport.garbled', { name })} />
      ))}
      <Questions reading={reading} />
      {!preview && progress === null && files.length > 0 && (
        <Text tone="muted">{t('dataImport.questions.why')}</Text>
      )}
      {preview && (
        <>
          {reading.readings.map(
            ({ isDirectionGuessed }, file) =>
              isDirectionGuessed && (
                <Banner
                  key={file}
                  text={t('dataImport.guessedDirection', {
                    name: files[file].name,
                  })}
                  action={{
                    label: t('dataImport.reverseDirection'),
                    onPress: () =>
                      reading.answer(file, { costsArePositive: false }),
                  }}
                />
              ),
          )}
          <Summary preview={preview} />
          <MonthsChart preview={preview} />
          <Section
            title={t('dataImport.rows')}
            action={{
              label: t(`dataImport.columns.${showsColumns ? 'hide' : 'show'}`),
              onPress: () => setShowsColumns(!showsColumns),
            }}>
            {showsColumns && <ColumnFields reading={reading} />}
            <Stack row wrap role="radiogroup" aria-label={t('dataImport.rows')}>
              {groups.map(name => (
                <Chip
                  key={name}
                  role="radio"
                  label={`${t(`dataImport.groups.${name}`)} ${format.number(preview.groups.get(name)?.length ?? 0)}`}
                  selected={name === group}
                  onPress={() => setGroup(name)}
                />
              ))}
            </Stack>
            <Hint>{t(`dataImport.reasons.${group}`)}</Hint>
            {group === 'moneyIn' && (
              <SwitchField
                label={t('dataImport.asRefunds')}
                value={takesRefunds}
                onChange={reading.setTakesRefunds}
              />
            )}
          </Section>
        </>
      )}
    </>
  );

  const action = files.length > 0 && {
    label:
      taken.length > 0
        ? t('dataImport.importCosts', counted(taken.length))
        : t('dataImport.import'),
    disabled: taken.length === 0,
    onPress: handleImport,
  };

  return (
    <ListScreen
      title={t('dataImport.title')}
      actions={<CloseButton flow={flow} />}
      footer={<PreviewFooter flow={flow} progress={progress} action={action} />}
      header={header}
      items={preview?.groups.get(group) ?? []}
      keyOf={({ id }) => id}
      renderItem={candidate => (
        <CandidateRow
          candidate={candidate}
          fileName={files.length > 1 ? files[candidate.file].name : undefined}
          isTaken={isTaken(candidate, choices)}
          onToggle={() =>
            setPicked(
              new Map(picked).set(candidate.id, !isTaken(candidate, choices)),
            )
          }
        />
      )}
    />
  );
};
