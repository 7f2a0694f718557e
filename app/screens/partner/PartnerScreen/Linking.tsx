import { type ReactNode, useEffect } from 'react';

import { useTranslation } from 'react-i18next';

import { Banner, Button, Card, Section, Text, TextField } from '@components';
import { format } from '@config/format';
import { localDateTime, timeOf } from '@domain/dates/days';
import type { Invite } from '@domain/sync/wire';
import { useApi } from '@hooks/useApi';
import { useForm } from '@hooks/useForm';
import { useInvite } from '@hooks/useInvite';
import { logUnlessOffline } from '@services/api/errors';

import { linkFailureText } from './linkFailureText';

const WATCH_MS = 3_000;

export const Linking = (): ReactNode => {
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
