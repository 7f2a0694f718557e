import { AccessibilityInfo, Platform } from 'react-native';

import { render, screen } from '@testing-library/react-native';

import { Stack } from './Stack/Stack';
import { Text } from './Text/Text';

const month = (name, region) => (
  <Stack {...region}>
    <Text>{name}</Text>
    <Text>{2027}</Text>
  </Stack>
);

it.each([
  ['ios', { 'aria-live': 'polite' }, ['May 2027']],
  ['android', { 'aria-live': 'polite' }, []],
  ['android', { role: 'status' }, ['May 2027']],
  ['ios', { role: 'alert' }, ['April 2027', 'May 2027']],
  ['ios', {}, []],
])('on %s, for %j, announces %j', (os, region, expected) => {
  jest.replaceProperty(Platform, 'OS', os);
  const said = [];
  AccessibilityInfo.announceForAccessibilityWithOptions = text =>
    said.push(text);
  render(month('April', region));
  screen.rerender(month('May', region));
  screen.rerender(month('May', region));
  expect(said).toEqual(expected);
});
