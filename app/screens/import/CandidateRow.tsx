import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { IconButton, Row } from '@components';
import { joined } from '@components/reportWords';
import { format } from '@config/format';
import { type Candidate, canBeCost } from '@domain/import/match';
import { canBeTaken } from '@domain/import/preview';
import { useCategories } from '@hooks/useCategories';

type CandidateRowProps = {
  candidate: Candidate;
  /** Named where there are several. */
  fileName?: string;
  isTaken: boolean;
  onToggle: () => void;
};

/** A row as its cost will look. One that cannot be a cost shows as it stands in the file. */
export const CandidateRow = ({
  candidate,
  fileName,
  isTaken,
  onToggle,
}: CandidateRowProps): ReactNode => {
  const { t } = useTranslation();
  const categories = useCategories();
  const { entry, note, category, duplicate } = candidate;
  const { day, amount, currency, line, cells, sharing } = entry;

  if (!day || !canBeCost(entry)) {
    return (
      <Row
        title={joined(fileName, t('dataImport.line', { line }))}
        subtitle={cells.filter(Boolean).join(' · ').slice(0, 200)}
      />
    );
  }

  const title = note || categories.label(category);
  const share = sharing?.shares.find(({ name }) => name === null)?.amount ?? 0;
  const details = [
    format.date(day),
    isTaken && amount < 0 && t('costs.refund'),
    sharing &&
      t('dataImport.myShare', { share: format.money(share, currency) }),
    duplicate
      ? t('dataImport.duplicateOf', {
          name: duplicate.note || categories.label(duplicate.category),
          day: format.monthDay(duplicate.date),
        })
      : note && category && categories.label(category),
  ];
  return (
    <Row
      icon={categories.icon(category)}
      iconColor={categories.color(category)}
      title={title}
      tone={isTaken ? 'text' : 'muted'}
      subtitle={joined(...details)}
      value={format.money(isTaken ? amount : Math.abs(amount), currency)}
      trailing={
        canBeTaken(candidate) && (
          <IconButton
            icon={isTaken ? 'checkmark-circle' : 'ellipse-outline'}
            tone={isTaken ? 'accentText' : 'muted'}
            label={t(isTaken ? 'dataImport.leaveOut' : 'dataImport.takeIn', {
              title,
            })}
            onPress={onToggle}
          />
        )
      }
    />
  );
};
