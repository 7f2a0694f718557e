import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { Icon, Stack, Touch } from '@components';

import { styles } from './styles';

type StarsProps = {
  value: number | null;
  /** Left out where the rating is someone else's. A tap on the current one clears it. */
  onChange?: (rating: number | null) => void;
};

const RATINGS = [1, 2, 3, 4, 5];

export const Stars = ({ value, onChange }: StarsProps): ReactNode => {
  const { t } = useTranslation();

  const renderStar = (rating: number): ReactNode => (
    <Icon
      key={rating}
      name={rating <= (value ?? 0) ? 'star' : 'star-outline'}
      size={28}
      tone="accentText"
    />
  );

  if (!onChange) {
    return (
      <Stack
        row
        accessible
        role="img"
        aria-label={t('events.stars', { count: value ?? 0 })}>
        {RATINGS.map(renderStar)}
      </Stack>
    );
  }
  return (
    <Stack
      row
      gap={0}
      role="radiogroup"
      aria-label={t('events.rating')}
      style={styles.stars}>
      {RATINGS.map(rating => (
        <Touch
          key={rating}
          role="radio"
          aria-checked={rating === value}
          aria-label={t('events.stars', { count: rating })}
          onPress={() => onChange(rating === value ? null : rating)}
          style={styles.star}>
          {renderStar(rating)}
        </Touch>
      ))}
    </Stack>
  );
};
