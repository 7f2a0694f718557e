import { type ReactNode, useState } from 'react';

import { CommonActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { currencyOptions, Group, OptionSheet, Row } from '@components';
import { chooseLanguage } from '@config/i18n';
import { type Language, languageChoice, LANGUAGES } from '@config/locale';
import { useFormat } from '@hooks/useFormat';
import { usePreferences } from '@hooks/usePreferences';
import { useRecordActions } from '@hooks/useRecordActions';

import { NotificationSetting } from '../tasks/NotificationSetting';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

export const PreferenceRows = (): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { currency, weekStart, update } = usePreferences();
  const { report } = useRecordActions();
  const [choosing, setChoosing] = useState<
    'currency' | 'weekStart' | 'language'
  >();

  const language = languageChoice();

  const handleLanguage = async (choice: Language | null): Promise<void> => {
    await chooseLanguage(choice);
    // The other tabs hold sentences that were made in the old language, so they start afresh.
    navigation.dispatch(
      CommonActions.reset({
        routes: [{ name: 'Home', params: { screen: 'Settings' } }],
      }),
    );
  };

  const handleClose = (): void => setChoosing(undefined);

  return (
    <>
      <Group>
        <Row
          flat
          chevron
          icon="cash-outline"
          title={t('common.currency')}
          value={currency}
          onPress={() => setChoosing('currency')}
        />
        <Row
          flat
          chevron
          icon="swap-horizontal-outline"
          title={t('rates.title')}
          onPress={() => navigation.navigate('Rates')}
        />
        <Row
          flat
          chevron
          icon="calendar-outline"
          title={t('account.settings.weekStart')}
          value={format.weekday(weekStart)}
          onPress={() => setChoosing('weekStart')}
        />
        <Row
          flat
          chevron
          icon="language-outline"
          title={t('account.settings.language')}
          value={
            language
              ? LANGUAGES[language]
              : t('account.settings.deviceLanguage')
          }
          onPress={() => setChoosing('language')}
        />
        <Row
          flat
          chevron
          icon="pricetags-outline"
          title={t('categories.title')}
          onPress={() => navigation.navigate('Categories')}
        />
        <NotificationSetting />
      </Group>
      {choosing === 'currency' && (
        <OptionSheet
          title={t('common.currency')}
          options={currencyOptions(currency)}
          value={currency}
          onChange={value => update({ currency: value }).then(report)}
          onClose={handleClose}
        />
      )}
      {choosing === 'language' && (
        <OptionSheet
          title={t('account.settings.language')}
          options={[
            { value: null, label: t('account.settings.deviceLanguage') },
            ...(Object.keys(LANGUAGES) as Language[]).map(value => ({
              value,
              label: LANGUAGES[value],
            })),
          ]}
          value={language}
          onChange={handleLanguage}
          onClose={handleClose}
        />
      )}
      {choosing === 'weekStart' && (
        <OptionSheet
          title={t('account.settings.weekStart')}
          options={WEEKDAYS.map(value => ({
            value,
            label: format.weekday(value),
          }))}
          value={weekStart}
          onChange={value => update({ weekStart: value }).then(report)}
          onClose={handleClose}
        />
      )}
    </>
  );
};
