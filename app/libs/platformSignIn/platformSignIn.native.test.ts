import { appleAuth } from '@invertase/react-native-apple-authentication';
import { GoogleSignin } from '@react-native-google-signin/google-signin';

import { buildConfig } from '../buildConfig';
import { platformSignIn } from '.';

GoogleSignin.signOut = jest.fn();
appleAuth.Error.CANCELED = '1001';

it.each([
  [{}, []],
  [{ appleSignIn: true, googleWebClientId: 'web' }, ['apple']],
  [{ appleSignIn: false, googleIosClientId: 'ios' }, ['google']],
])('on iOS, after also setting %j, offers %j', (settings, platforms) => {
  Object.assign(buildConfig, settings);
  expect(platformSignIn.available()).toEqual(platforms);
});

it('gives Apple’s token, nothing when cancelled, and throws otherwise', async () => {
  appleAuth.performRequest
    .mockResolvedValueOnce({
      identityToken: 'jwt',
      fullName: null,
      nonce: 'once',
    })
    .mockRejectedValueOnce({ code: '1001' })
    .mockRejectedValueOnce({ code: '1004' });

  const identify = () => platformSignIn.identify('apple');
  expect(await identify()).toEqual({
    idToken: 'jwt',
    displayName: null,
    nonce: 'once',
  });
  expect(await identify()).toBeNull();
  await expect(identify()).rejects.toEqual({ code: '1004' });
});

it('gives Google’s token, nothing when cancelled, and throws without one', async () => {
  const user = { givenName: 'You' };
  GoogleSignin.signIn
    .mockResolvedValueOnce({ type: 'success', data: { idToken: 'jwt', user } })
    .mockResolvedValueOnce({ type: 'cancelled', data: null })
    .mockResolvedValueOnce({ type: 'success', data: { idToken: null, user } });

  const identify = () => platformSignIn.identify('google');
  expect(await identify()).toEqual({ idToken: 'jwt', displayName: 'You' });
  expect(await identify()).toBeNull();
  await expect(identify()).rejects.toThrow('no ID token');
});
