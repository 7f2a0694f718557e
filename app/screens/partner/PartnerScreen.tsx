import { type ReactNode, useEffect } from 'react';

import i18next from 'i18next';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  Card,
  Screen,
  Section,
  Text,
  TextField,
  useFeedback,
} from '@components';
import { format } from '@config/format';
import { localDateTime, timeOf } from '@domain/dates/days';
import type { Invite } from '@domain/sync/wire';
import { codeOf, failureText } from '@hooks/failures';
import { useAccount } from '@hooks/useAccount';
import { useApi } from '@hooks/useApi';
import { useForm } from '@hooks/useForm';
import { useInvite } from '@hooks/useInvite';
import { useExpectUnlink } from '@hooks/usePartnerNews';
import { usePeople } from '@hooks/usePeople';
import { partner } from '@resources/strings/en/partner';
import { logUnlessOffline, needsConnection } from '@services/api/errors';

import { NotificationBanner } from '../tasks/NotificationBanner';
import { useDebtText } from './useDebtText';

const isLinkError = (code: string): code is keyof typeof partner.errors =>
  code in partner.errors;

/** The sentence for a call about the link that failed. */
const linkFailureText = (error: unknown): string => {
  const code = codeOf(error) ?? '';
  if (needsConnection(error)) {
    return i18next.t('common.needsConnection');
  }
  if (code === 'invalid') {
    return i18next.t('partner.errors.wrongCode');
  }
  return isLinkError(code)
    ? i18next.t(`partner.errors.${code}`)
    : failureText(error);
};

const LinkedPartner = (): ReactNode => {
  const { t } = useTranslation();
  const api = useApi();
  const { unsettledText } = useDebtText();
  const expectUnlink = useExpectUnlink();
  const { partnerId, nameOf } = usePeople();
  const { confirm } = useFeedback();
  const { attempt, isBusy, error } = useForm({});
  const name = nameOf(partnerId);

  const unlink = async (): Promise<void> => {
    // Waiting edits go first, while they may still name the partner.
    await api.syncNow();
    await api.call('DELETE', '/partner');
    expectUnlink();
    await api.syncNow();
  };

  const handleUnlink = async (): Promise<void> => {
    const lines = [
      t('partner.bothKeep'),
      t('partner.bothLose'),
      unsettledText(),
    ];
    const isSure = await confirm({
      title: t('partner.unlinkFrom', { name }),
      message: lines.filter(Boolean).join('\n\n'),
      confirmLabel: t('partner.unlink'),
      danger: true,
    });
    if (isSure) {
      await attempt(() =>
        unlink().catch(failure => ({ root: linkFailureText(failure) })),
      );
    }
  };

  return (
    <>
      <Card tone="feature">
        <Text variant="heading">{t('partner.linkedWith', { name })}</Text>
        <Text>{t('partner.intro')}</Text>
      </Card>
      <NotificationBanner />
      {!!error && <Banner isError text={error} />}
      <Button
        kind="danger"
        label={t('partner.unlink')}
        busy={isBusy}
        onPress={handleUnlink}
      />
    </>
  );
};

const WATCH_MS = 3_000;

const Linking = (): ReactNode => {
  const { t } = useTranslation();
  const api = useApi();
  const inviting = useForm({});
  const joining = useForm({ code: '' });
  const [invite, setInvite] = useInvite();

  // While a code is on show, the link appears here soon after the other person enters it.
  useEffect(() => {
    const timer =
      invite &&
      setInterval(() => api.syncNow().catch(logUnlessOffline), WATCH_MS);
    return () => clearInterval(timer);
  }, [api, invite]);

  const handleInvite = (): Promise<void> =>
    inviting.attempt(() =>
      api
        .call<Invite>('POST', '/partner/invites')
        .then(setInvite, failure => ({ root: linkFailureText(failure) })),
    );

  const handleJoin = (): Promise<void> =>
    joining.attempt(values =>
      api
        .call('POST', '/partner', values)
        .then(() => api.syncNow())
        .catch(failure => ({ code: linkFailureText(failure) })),
    );

  const expiry = invite && localDateTime(new Date(invite.expiresAt));

  return (
    <>
      <Text>{t('partner.intro')}</Text>
      <Section title={t('partner.invite')}>
        {invite && expiry && (
          <Card tone="feature">
            <Text
              variant="figure"
              align="center"
              selectable
              testID="invite-code">
              {invite.code}
            </Text>
            <Text align="center">
              {t('partner.validUntil', {
                day: format.monthDay(expiry.slice(0, 10)),
                time: format.time(timeOf(expiry)),
              })}
            </Text>
          </Card>
        )}
        {!!inviting.error && <Banner isError text={inviting.error} />}
        <Button
          label={t(invite ? 'partner.newCode' : 'partner.makeCode')}
          busy={inviting.isBusy}
          onPress={handleInvite}
        />
      </Section>
      <Section title={t('partner.join')}>
        <TextField
          label={t('partner.code')}
          autoCapitalize="characters"
          autoCorrect={false}
          {...joining.field('code')}
          onSubmitEditing={handleJoin}
        />
        <Button
          kind="accent"
          label={t('partner.link')}
          busy={joining.isBusy}
          onPress={handleJoin}
        />
      </Section>
    </>
  );
};

export const PartnerScreen = (): ReactNode => {
  const { t } = useTranslation();
  const { partnerId } = useAccount();
  return (
    <Screen title={t('common.partner')}>
      {partnerId ? <LinkedPartner /> : <Linking />}
    </Screen>
  );
};
