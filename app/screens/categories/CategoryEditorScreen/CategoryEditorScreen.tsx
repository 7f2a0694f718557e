import { type ReactNode, useMemo, useState } from 'react';

import { useTranslation } from 'react-i18next';
import { useUnistyles } from 'react-native-unistyles';

import {
  Banner,
  Button,
  Field,
  FormScreen,
  Icon,
  Stack,
  SwitchField,
  TextField,
  Touch,
} from '@components';
import { CATEGORY_ICONS, type CategoryIcon } from '@components/categoryIcons';
import {
  categoryNamed,
  isBuiltIn,
  resolveCategory,
} from '@domain/costs/categories';
import { editCategory, unmerged } from '@domain/costs/categoryChanges';
import { rankCategories } from '@domain/costs/suggest';
import { localDateTime } from '@domain/dates/days';
import { useCategories } from '@hooks/useCategories';
import { useEditor } from '@hooks/useEditor';
import { useLedger } from '@hooks/useLedger';
import { useRecordActions } from '@hooks/useRecordActions';
import { resultOf, useRecordWriter } from '@hooks/useRecordWriter';
import { useViewer } from '@hooks/useViewer';
import type { ScreenProps } from '@routes/types';

import { CategorySheet } from '../CategorySheet';
import { styles } from './styles';

type Look = { icon: string; color: number };

type LookFieldsProps = { value: Look; onChange: (look: Partial<Look>) => void };

const LookFields = ({ value, onChange }: LookFieldsProps): ReactNode => {
  const { t } = useTranslation();
  const { series, colors } = useUnistyles().theme;
  const colorNames = t('categories.colors', { returnObjects: true });
  const place = value.color % series.length;

  return (
    <>
      <Field label={t('categories.icon')}>
        <Stack row wrap role="radiogroup" aria-label={t('categories.icon')}>
          {(Object.keys(CATEGORY_ICONS) as CategoryIcon[]).map(icon => {
            const isChosen = icon === value.icon;
            return (
              <Touch
                key={icon}
                role="radio"
                aria-checked={isChosen}
                aria-label={
                  isBuiltIn(icon)
                    ? t(`common.categories.${icon}`)
                    : t(`categories.icons.${icon}`)
                }
                onPress={() => onChange({ icon })}
                style={styles.choice(
                  isChosen ? series[place] : colors.surface,
                  isChosen,
                )}>
                <Icon
                  name={CATEGORY_ICONS[icon]}
                  tone={isChosen ? 'onAccent' : 'text'}
                />
              </Touch>
            );
          })}
        </Stack>
      </Field>
      <Field label={t('projects.color')}>
        <Stack row wrap role="radiogroup" aria-label={t('projects.color')}>
          {series.map((fill, color) => (
            <Touch
              key={fill}
              role="radio"
              aria-checked={color === place}
              aria-label={colorNames[color]}
              onPress={() => onChange({ color })}
              style={styles.choice(fill, color === place)}>
              {color === place && <Icon name="checkmark" tone="onAccent" />}
            </Touch>
          ))}
        </Stack>
      </Field>
    </>
  );
};

/** Giving a category the name of another merges it into that one. */
export const CategoryEditorScreen = ({
  route,
}: ScreenProps<'CategoryEditor'>): ReactNode => {
  const { t } = useTranslation();
  const ledger = useLedger();
  const viewer = useViewer();
  const records = useRecordWriter();
  const { save, offerUndo } = useRecordActions();
  const { label, meant } = useCategories();
  const [isChoosing, setIsChoosing] = useState(false);
  const from = route.params?.name;
  const names = useMemo(() => rankCategories(ledger), [ledger]);
  const [own] = useState(() =>
    from === undefined
      ? undefined
      : { ...categoryNamed(ledger, from), label: label(from) },
  );

  const otherNamed = (typed: string): string | undefined => {
    const key = typed.trim() && resolveCategory(ledger, meant(typed));
    return names.find(
      name => key !== own?.key && resolveCategory(ledger, name) === key,
    );
  };

  const editor = useEditor({
    entity: 'categories',
    existing: undefined,
    initial: {
      name: own?.label ?? '',
      icon: own?.icon || 'tag',
      color: own?.color ?? names.length,
      hidden: own?.hidden ?? false,
    },
    toDraft: ({ name }) => {
      const other = !own && otherNamed(name);
      if (name.trim() === '') {
        return { errors: { name: t('categories.nameNeeded') } };
      }
      return other
        ? { errors: { name: t('categories.taken', { name: label(other) }) } }
        : { name: name === own?.label ? own.name : meant(name) };
    },
    save: async ({ name, icon, color, hidden }) => {
      const into = otherNamed(name);
      const result = await records.saveAll(
        editCategory(
          ledger,
          viewer,
          { from: from ?? name, to: name, look: { icon, color, hidden } },
          localDateTime(records.now()),
        ),
      );
      if (result.ok && own && into) {
        offerUndo(
          t('categories.merged', { from: own.label, to: label(into) }),
          () => save('categories', unmerged(ledger, viewer, own.name)),
        );
      }
      return resultOf(result);
    },
  });
  const into = own && otherNamed(editor.values.name);

  return (
    <FormScreen
      title={own?.label ?? t('costs.newCategory')}
      editor={editor}
      saveLabel={into ? t('categories.merge') : undefined}>
      <TextField
        {...editor.field('name')}
        label={t('common.name')}
        autoFocus={!own}
        onSubmitEditing={editor.submit}
      />
      {own && into ? (
        <Banner
          text={t('categories.mergeHint', { from: own.label, to: label(into) })}
        />
      ) : (
        <LookFields value={editor.values} onChange={editor.set} />
      )}
      {own && !into && (
        <>
          <SwitchField
            {...editor.field('hidden')}
            label={t('categories.hidden')}
            hint={t('categories.hiddenHint')}
          />
          <Button
            icon="git-merge-outline"
            label={t('categories.mergeInto')}
            onPress={() => setIsChoosing(true)}
          />
        </>
      )}
      {isChoosing && (
        <CategorySheet
          title={t('categories.mergeInto')}
          except={from}
          onChange={name => editor.set({ name: label(name) })}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </FormScreen>
  );
};
