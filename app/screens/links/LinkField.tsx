import { type ReactNode, useMemo } from 'react';

import { useTranslation } from 'react-i18next';

import { type FieldProps, SelectField } from '@components';
import { useLedger } from '@hooks/useLedger';

import { type Link, linkKey, linkOptions, linkFromKey } from './links';

type LinkFieldProps = FieldProps & {
  label?: string;
  value: Link;
  onChange: (link: Link) => void;
  /** Leaves out settled events, which take no costs. */
  unsettledOnly?: boolean;
};

/** Chooses one event or project, or none. */
export const LinkField = ({
  label,
  value,
  onChange,
  unsettledOnly = false,
  ...field
}: LinkFieldProps): ReactNode => {
  const { t } = useTranslation();
  const { events, projects } = useLedger();
  const key = linkKey({ events, projects }, value);
  const options = useMemo(
    () => [
      { value: null, label: t('common.none') },
      ...linkOptions({ events, projects }, { keep: key, unsettledOnly }),
    ],
    [t, events, projects, key, unsettledOnly],
  );

  return (
    <SelectField
      {...field}
      label={label ?? t('common.link')}
      options={options}
      value={key}
      onChange={chosen => onChange(linkFromKey(chosen))}
    />
  );
};
