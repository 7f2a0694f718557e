/* global print, ErrorUtils, storedValues */
/** Runs on Hermes, after `engine.js` and `nativeSide.js`: see `run.ts`. */
import '../../index';

import { AppRegistry } from 'react-native';

import { StackActions } from '@react-navigation/native';

import { generateLife } from '@domain/demo/generate';
import { SCREENS } from '@routes/screens';

import { name as appName } from '../../app.json';
import {
  FAULT,
  paramsOf,
  PARTS,
  savingsOf,
  TABS,
  today,
} from '../../app/testing/routes';
import { answers, PARTNER_ID, USER_ID } from './answers';
import { find, press, settle, shownTexts, viewsOf } from './screen';

const report = result => print(JSON.stringify(result));

let errors = [];
console.error = (...parts) =>
  errors.push(parts.map(part => part?.stack ?? part).join(' '));
ErrorUtils.setGlobalHandler(console.error);

let hasDrawn = false;

const step = async (name, act) => {
  try {
    await act();
    await settle();
  } catch (error) {
    console.error(error);
  }
  hasDrawn ||= viewsOf('SkiaPictureView').length > 0;
  const faults = shownTexts().filter(text => FAULT.test(text));
  report({
    step: name,
    problems: [...errors, ...faults.map(text => `Shows "${text}"`)],
  });
  errors = [];
};

const expect = (isTrue, problem) => isTrue || errors.push(problem);

// React Native makes this on first use, unless `fetch` has been replaced.
const { Response } = globalThis;

/** A server that signs anyone in, and is then out of reach. */
globalThis.fetch = async url => {
  if (!url.endsWith('/auth/register')) {
    throw new TypeError('Network request failed');
  }
  const now = new Date().toISOString();
  const user = {
    id: USER_ID,
    email: 'you@example.com',
    displayName: 'You',
    partnerId: null,
    createdAt: now,
  };
  return new Response(
    JSON.stringify({
      accessToken: 'access',
      refreshToken: 'refresh',
      serverTime: now,
      user,
    }),
  );
};

const phone = () => find(props => props.value?.signIn, 'the store').value;

const navigation = () =>
  find(
    props => props.route?.name === 'Home' && props.navigation,
    'the Home route',
  ).navigation;

const visitRoutes = async () => {
  for (const tab of TABS) {
    await step(`The ${tab} tab`, () =>
      navigation().navigate('Home', { screen: tab }),
    );
    for (const part of PARTS[tab] ?? []) {
      await step(`${tab}, ${part}`, () => press('radio', part));
    }
  }
  for (const name of Object.keys(SCREENS).filter(key => key !== 'Home')) {
    await step(name, async () => {
      const before = shownTexts().length;
      navigation().dispatch(
        StackActions.push(
          name,
          paramsOf(name, phone().store.getState().records.ledger),
        ),
      );
      await settle();
      expect(shownTexts().length > before, 'It shows no text');
    });
    navigation().dispatch(StackActions.popToTop());
    await settle();
  }
};

const saveCost = async () => {
  navigation().dispatch(StackActions.push('CostEditor'));
  await settle();
  find(
    props => props.onChangeText && props['aria-label'] === 'Amount',
    'the Amount field',
  ).onChangeText('98765+50');
  await settle();
  await press('button', 'Save');
  expect(
    storedValues().some(text => text.includes('"amount":98815')),
    'The cost is not in storage',
  );
};

const main = async () => {
  // Decoding pauses between pieces, and timers run only while the app settles.
  const [answered] = await Promise.all([answers(), settle()]);
  report({ answers: answered });
  await step('Sign-in', async () => {
    AppRegistry.runApplication(appName, {
      rootTag: 1,
      initialProps: {},
      fabric: true,
    });
    await settle();
    find(props => props.secureTextEntry, 'the password field');
  });
  await step('An empty account', () =>
    phone().signIn('https://example.com', '/auth/register', {}),
  );
  await step('Saving a year of records', async () => {
    const life = generateLife({
      seed: 1,
      today,
      userId: USER_ID,
      partnerId: PARTNER_ID,
      years: 1,
    });
    const saved = await phone().saveAll(savingsOf(life, USER_ID));
    expect(saved.ok, JSON.stringify(saved));
  });
  await step('Saving a cost', saveCost);
  await visitRoutes();
  await step('Charts', () => expect(hasDrawn, 'No chart reached Skia'));
};

main().then(
  () => report({ isDone: true }),
  error => print(error.stack),
);
