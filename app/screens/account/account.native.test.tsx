import { fireEvent, screen } from '@testing-library/react-native';

import { aPhone, renderApp, signedInPhone } from '../../testing/app';

const SLOW = { timeout: 20_000 };

const type = (label, text) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

it('signs a phone in to the server that the user names, and out again', async () => {
  const { server, email } = (await signedInPhone()).store.getState().session;
  await renderApp(aPhone());
  expect(screen.queryByText(/Continue with/)).toBeNull();

  type('E-mail', email);
  type('Password', 'correct horse battery');
  type('Server address', 'http://life.example.com');
  fireEvent.press(screen.getByText('Sign in'));
  await screen.findByText(/Plain http works only on your own network/);

  type('Server address', ` ${server.replace('http://', '')}/app/ `);
  fireEvent.press(screen.getByText('Sign in'));
  fireEvent.press(await screen.findByLabelText('Settings', {}, SLOW));
  await screen.findByText('Everything is synced', {}, SLOW);
  fireEvent.press(screen.getByText('Sign out'));

  const address = await screen.findByLabelText('Server address', {}, SLOW);
  expect(address.props.value).toBe(server);
});
