import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { localDay } from '@domain/dates/days';
import { OPEN_FORM } from '@store/device';

import { renderApp, settle, signedInPhone } from '../../testing/app';

const press = name =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));

it('logs a cost in three taps, and the server has it', async () => {
  const phone = await signedInPhone();
  await renderApp(phone);
  await press('Add');
  await press('Cost');
  fireEvent.changeText(await screen.findByLabelText('Amount'), '1200+50');
  await press('Save');
  // As today's total, as the month's, and in its row.
  await waitFor(() => expect(screen.getAllByText('¥1,250')).toHaveLength(3));

  await act(() => phone.sync());
  const { records } = await phone.call({ method: 'GET', path: '/costs' });
  expect(records).toMatchObject([{ amount: 1250, currency: 'JPY' }]);
});

it('offers on Log the rate that today’s cost lacks', async () => {
  const phone = await signedInPhone();
  const date = localDay(Date.now());
  const payerId = phone.store.getState().session.userId;
  const draft = { amount: 1000, currency: 'EUR', date, payerId };
  expect(await phone.saveAll([{ entity: 'costs', draft }])).toMatchObject({
    ok: true,
  });
  await renderApp(phone);
  expect(await screen.findByText('Count EUR too?')).toBeTruthy();
  await press('Use this rate');
  await waitFor(() => expect(screen.queryByText('Count EUR too?')).toBeNull());
  expect(screen.getAllByText(/^≈\s?¥/).length).toBeGreaterThanOrEqual(2);
});

it('drops the open form in the write that stores its cost, and keeps a refused one', async () => {
  const phone = await signedInPhone();
  const openForms = () =>
    phone.device.keys().filter(key => key.startsWith(OPEN_FORM));
  const openWhenStored = [];
  phone.onSaved(() => openWhenStored.push(openForms()));
  await renderApp(phone);
  await press('Add');
  await press('Cost');
  fireEvent.changeText(await screen.findByLabelText('Amount'), '700');
  fireEvent.changeText(screen.getByLabelText('Note'), 'x'.repeat(2001));
  await press('Save');
  await screen.findByRole('alert');
  expect(openForms()).toHaveLength(1);

  fireEvent.changeText(screen.getByLabelText('Note'), 'Lunch');
  await settle();
  await press('Save');
  await waitFor(() => expect(openWhenStored).toEqual([[]]));
});
