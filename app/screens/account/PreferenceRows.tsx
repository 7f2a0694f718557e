import { type ReactNode, useMemo, useState } from 'react';

import { CommonActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  currencyOptions,
  Group,
  IconName,
  Option,
  OptionSheet,
  Row,
} from '@components';
import { format } from '@config/format';
import { chooseLanguage } from '@config/i18n';
import { type Language, languageChoice, LANGUAGES } from '@config/locale';
import { MONDAY } from '@domain/tasks/recurrence';
import { usePreferences } from '@hooks/usePreferences';
import { useRecordActions } from '@hooks/useRecordActions';

import { PageRow } from '../PageRow';
import { weekFrom } from '../tasks/describe';
import { NotificationSetting } from '../tasks/NotificationSetting';

type PreferenceRowProps<Value> = {
  icon: IconName;
  title: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

const PreferenceRow = <Value,>({
  icon,
  ...choice
}: PreferenceRowProps<Value>): ReactNode => {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Row
        flat
        chevron
        icon={icon}
        title={choice.title}
        value={
          choice.options.find(({ value }) => value === choice.value)?.label
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet {...choice} onClose={() => setIsOpen(false)} />}
    </>
  );
};

export const PreferenceRows = (): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currency, weekStart, update } = usePreferences();
  const { report } = useRecordActions();
  const currencies = useMemo(() => currencyOptions(currency), [currency]);

  const handleLanguage = async (choice: Language | null): Promise<void> => {
    await chooseLanguage(choice);
    // The other tabs hold sentences that were made in the old language, so they start afresh.
    navigation.dispatch(
      CommonActions.reset({
        routes: [{ name: 'Home', params: { screen: 'Settings' } }],
      }),
    );
  };

  return (
    <Group>
      <PreferenceRow
        icon="cash-outline"
        title={t('common.currency')}
        options={currencies}
        value={currency}
        onChange={value => update({ currency: value }).then(report)}
      />
      <PageRow
        to="Rates"
        icon="swap-horizontal-outline"
        title={t('rates.title')}
      />
      <PreferenceRow
        icon="calendar-outline"
        title={t('account.settings.weekStart')}
        options={weekFrom(MONDAY).map(value => ({
          value,
          label: format.weekday(value),
        }))}
        value={weekStart}
        onChange={value => update({ weekStart: value }).then(report)}
      />
      <PreferenceRow
        icon="language-outline"
        title={t('account.settings.language')}
        options={[
          { value: null, label: t('account.settings.deviceLanguage') },
          ...(Object.keys(LANGUAGES) as Language[]).map(value => ({
            value,
            label: LANGUAGES[value],
          })),
        ]}
        value={languageChoice()}
        onChange={handleLanguage}
      />
      <PageRow
        to="Categories"
        icon="pricetags-outline"
        title={t('categories.title')}
      />
      <NotificationSetting />
    </Group>
  );
};
