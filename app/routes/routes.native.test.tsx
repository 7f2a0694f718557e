import { act, fireEvent, screen } from '@testing-library/react-native';
import { t } from 'i18next';

import { generateLife } from '@domain/demo/generate';
import { PARTNER } from '@domain/testing';

import {
  aPhone,
  open,
  renderApp,
  settle,
  shownRoute,
  signedInPhone,
} from '../testing/app';
import {
  FAULT,
  paramsOf,
  PARTS,
  savingsOf,
  TABS,
  today,
} from '../testing/routes';
import { SCREENS } from './screens';

const fill = async phone => {
  const { userId } = phone.store.getState().session;
  const life = generateLife({
    seed: 1,
    today,
    userId,
    partnerId: PARTNER,
    years: 1,
  });
  const savings = savingsOf(life, userId);
  expect(await phone.saveAll(savings)).toMatchObject({ ok: true });
  await phone.sync();
};

/** Charts draw nothing until they are told their width. */
const layOut = () =>
  act(async () => {
    const nativeEvent = { layout: { x: 0, y: 0, width: 350, height: 700 } };
    screen.UNSAFE_root.findAll(
      node => node.type === 'View' && node.props.onLayout,
    ).forEach(node => node.props.onLayout({ nativeEvent, persist() {} }));
  });

const expectSoundScreen = async () => {
  await layOut();
  await settle();
  expect(screen.queryAllByText(FAULT).map(node => node.props.children)).toEqual(
    [],
  );
};

it('starts at sign-in', async () => {
  await renderApp(aPhone());
  expect(await screen.findByLabelText(t('account.email'))).toBeOnTheScreen();
});

describe.each(['empty', 'with records'])('%s', state => {
  let phone;

  beforeAll(async () => {
    phone = await signedInPhone();
    if (state !== 'empty') {
      await fill(phone);
    }
  });

  // The library's own clean-up yields first, and Log's late search would then run outside `act`.
  afterEach(() => screen.unmount());

  it.each(TABS)('renders the %s tab and each of its parts', async tab => {
    await renderApp(phone);
    fireEvent.press(await screen.findByRole('tab', { name: tab }));
    expect(await screen.findByRole('heading', { name: tab })).toBeOnTheScreen();
    await expectSoundScreen();
    for (const name of PARTS[tab] ?? []) {
      fireEvent.press(screen.getByRole('radio', { name }));
      await expectSoundScreen();
    }
  });

  it.each(Object.keys(SCREENS).filter(name => name !== 'Home'))(
    'renders %s',
    async name => {
      const { ledger } = phone.store.getState().records;
      await renderApp(phone);
      await open(name, paramsOf(name, ledger));
      await expectSoundScreen();
      expect(shownRoute().name).toBe(name);
      expect(
        screen.getByRole('button', { name: t('common.back') }),
      ).toBeOnTheScreen();
    },
  );
});
