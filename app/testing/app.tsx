import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { StackActions } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import { createMMKV } from 'react-native-mmkv';

import { withJournal } from '@libs/storage/journal';
import { createApi } from '@services/api/transport';
import { memoryFiles } from '@store/testing/files';
import { createPhone } from '@store/phone';

import { App } from '../../App';
import '../../index';

const PASSWORD = 'correct horse battery';

let server;
let url;

beforeAll(async () => {
  server = fork(require.resolve('./serve'), { execArgv: ['--import', 'tsx'] });
  [url] = await once(server, 'message');
});

afterAll(() => server.kill());

/** The real store on an empty MMKV, talking to the real server. */
export const aPhone = () =>
  createPhone({
    files: memoryFiles(),
    api: createApi(fetch),
    storage: withJournal(createMMKV({ id: randomUUID() })),
    clock: Date.now,
    region: { currency: 'JPY', weekStart: 1 },
  });

/** A phone with a new account, or a second one on the account of `other`. */
export const signedInPhone = async other => {
  const phone = aPhone();
  const email =
    other?.store.getState().session.email ?? `${randomUUID()}@example.com`;
  await phone.signIn(url, other ? '/auth/login' : '/auth/register', {
    email,
    password: PASSWORD,
  });
  await phone.sync();
  return phone;
};

/** Lets the short timers of navigators and lists run out. */
export const settle = () => act(() => sleep(100));

export const renderApp = async phone => {
  render(<App phone={phone} />);
  await act(() => phone.ready);
  await settle();
};

const rootNavigation = () =>
  screen.UNSAFE_root.find(
    node => node.props.route?.name === 'Home' && node.props.navigation,
  ).props.navigation;

export const open = (name, params) =>
  act(async () => rootNavigation().dispatch(StackActions.push(name, params)));

export const shownRoute = () => rootNavigation().getState().routes.at(-1);
