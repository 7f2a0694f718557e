import { useState } from 'react';
import { Platform } from 'react-native';

import { useTranslation } from 'react-i18next';

import { loginSchema, registrationSchema } from '@domain/accounts/credentials';
import {
  readServerAddress,
  type ServerAddress,
} from '@domain/accounts/serverAddress';
import { problemsOf } from '@domain/entities/problems';
import type { Platform as Vendor, SignInOptions } from '@domain/sync/wire';
import { codeOf, failureText } from '@hooks/failures';
import { type Errors, errorsOf, type Form, useForm } from '@hooks/useForm';
import { useSession } from '@hooks/useSession';
import { useSignInOptions } from '@hooks/useSignInOptions';
import { buildConfig } from '@libs/buildConfig';
import { logError } from '@libs/log';
import { platformSignIn } from '@libs/platformSignIn';

type Values = Record<'server' | 'displayName' | 'email' | 'password', string>;

type SignIn = {
  form: Form<Values>;
  /** A browser talks to the server that the page came from. */
  asksForServer: boolean;
  /** Call when the address has been typed, so that no half-typed one is asked. */
  commitServer: () => void;
  options: SignInOptions | null;
  vendors: Vendor[];
  submit: (isNew: boolean) => Promise<void>;
  continueWith: (vendor: Vendor) => Promise<void>;
};

const FIELD_OF_CODE: Record<string, keyof Values> = {
  wrongPassword: 'password',
  emailTaken: 'email',
};

export const useSignIn = (): SignIn => {
  const { t } = useTranslation();
  const session = useSession();
  const asksForServer = Platform.OS !== 'web';
  const form = useForm<Values>({
    server: session.server ?? buildConfig.defaultServer,
    displayName: '',
    email: session.email,
    password: '',
  });
  const address: ServerAddress = asksForServer
    ? readServerAddress(form.values.server)
    : { ok: true, url: buildConfig.defaultServer };
  const typedServer = address.ok ? address.url : null;
  const [server, setServer] = useState(typedServer);
  const options = useSignInOptions(server);

  const addressErrors = (): Errors<Values> =>
    address.ok ? {} : { server: t(`account.errors.${address.code}`) };

  const submit = (isNew: boolean): Promise<void> =>
    form.attempt(async () => {
      const schema = isNew ? registrationSchema : loginSchema;
      const { data, error } = schema.safeParse(form.values);
      if (!data || !address.ok) {
        return {
          ...errorsOf(error ? problemsOf(error) : []),
          ...addressErrors(),
        };
      }
      setServer(address.url);
      const path = isNew ? '/auth/register' : '/auth/login';
      return session.signIn(address.url, path, data).catch(failure => ({
        [FIELD_OF_CODE[codeOf(failure) ?? ''] ?? 'root']: failureText(failure),
      }));
    });

  const continueWith = (platform: Vendor): Promise<void> =>
    form.attempt(async () => {
      if (!address.ok) {
        return addressErrors();
      }
      const identity = await platformSignIn.identify(platform).catch(error => {
        logError('Platform sign-in failed', error);
        return 'failed' as const;
      });
      if (identity === 'failed') {
        return { root: t('account.errors.platform') };
      }
      return identity
        ? session.signIn(address.url, '/auth/platform', {
            platform,
            ...identity,
          })
        : {};
    });

  return {
    form,
    asksForServer,
    commitServer: () => setServer(typedServer),
    options,
    vendors: platformSignIn
      .available()
      .filter(vendor => options?.platforms?.includes(vendor)),
    submit,
    continueWith,
  };
};
