import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import {
  Field,
  FormScreen,
  Icon,
  Stack,
  SwitchField,
  TextField,
  Touch,
} from '@components';
import { PROJECT_COLORS } from '@config/theme';
import { foldLabel } from '@domain/fold';
import { allRecords, findRecord } from '@domain/ledger/table';
import { useEditor } from '@hooks/useEditor';
import { useLedger } from '@hooks/useLedger';
import type { ScreenProps } from '@routes/types';

import { styles } from './styles';

const COLOR_NAMES = Object.keys(
  PROJECT_COLORS,
) as (keyof typeof PROJECT_COLORS)[];

export const ProjectEditorScreen = ({
  route: { params },
}: ScreenProps<'ProjectEditor'>): ReactNode => {
  const { t } = useTranslation();
  const { projects } = useLedger();
  const project = findRecord(projects, params?.id);
  const { color = PROJECT_COLORS.orange, name = '' } = {
    ...project,
    ...params?.draft,
  };
  const editor = useEditor({
    entity: 'projects',
    existing: project,
    initial: { color, name },
    toDraft: values => {
      const isNamed = (other: { name: string }): boolean =>
        foldLabel(other.name) === foldLabel(values.name);
      // Two devices can each have made one, and both can still be edited.
      const other =
        !(project && isNamed(project)) && allRecords(projects).find(isNamed);
      const problem = other && other.archived ? 'takenArchived' : 'taken';
      return other
        ? { errors: { name: t(`projects.${problem}`, { name: other.name }) } }
        : { name: values.name };
    },
  });

  return (
    <FormScreen
      title={t(project ? 'projects.edit' : 'projects.new')}
      editor={editor}>
      <TextField
        {...editor.field('name')}
        label={t('common.name')}
        autoFocus={!project}
        onSubmitEditing={editor.submit}
      />
      <Field label={t('projects.color')}>
        <Stack row wrap role="radiogroup" aria-label={t('projects.color')}>
          {COLOR_NAMES.map(colorName => {
            const value = PROJECT_COLORS[colorName];
            return (
              <Touch
                key={colorName}
                role="radio"
                aria-checked={value === editor.values.color}
                aria-label={t(`projects.colors.${colorName}`)}
                onPress={() => editor.set({ color: value })}
                style={styles.swatch(value)}>
                {value === editor.values.color && (
                  <Icon name="checkmark" size={28} tone="onAccent" />
                )}
              </Touch>
            );
          })}
        </Stack>
      </Field>
      {project && (
        <SwitchField
          {...editor.field('archived')}
          label={t('projects.archived')}
          hint={t('projects.archivedHint')}
        />
      )}
    </FormScreen>
  );
};
