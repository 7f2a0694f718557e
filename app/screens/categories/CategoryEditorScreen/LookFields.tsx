import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';
import { useUnistyles } from 'react-native-unistyles';

import { Field, Icon, Stack, Touch } from '@components';
import { CATEGORY_ICONS, type CategoryIcon } from '@components/categoryIcons';
import { isBuiltIn } from '@domain/costs/categories';

import { styles } from './styles';

type Look = { icon: string; color: number };

type LookFieldsProps = { value: Look; onChange: (look: Partial<Look>) => void };

export const LookFields = ({ value, onChange }: LookFieldsProps): ReactNode => {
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
