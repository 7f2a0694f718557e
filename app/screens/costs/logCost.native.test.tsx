import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderApp, signedInPhone } from '../../testing/app';

const press = name =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));

it('logs a cost in three taps, and the server has it', async () => {
  const phone = await signedInPhone();
  await renderApp(phone);
  await press('Add');
  await press('Cost');
  fireEvent.changeText(await screen.findByLabelText('Amount'), '1200+50');
  await press('Save');
  expect(
    await screen.findByRole('button', { name: /^Today ¥1,250/ }),
  ).toBeOnTheScreen();

  await act(() => phone.sync());
  const { records } = await phone.call({ method: 'GET', path: '/costs' });
  expect(records).toMatchObject([{ amount: 1250, currency: 'JPY' }]);
});
