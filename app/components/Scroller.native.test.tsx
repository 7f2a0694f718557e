import { Keyboard, ScrollView, TextInput } from 'react-native';

import { fireEvent, render, screen } from '@testing-library/react-native';

import { Scroller } from './Scroller';

const box = (top, bottom) => ({
  getBoundingClientRect: () => ({ top, bottom }),
});

it.each([
  ['under the keyboard', box(500, 550), true, [[{ y: 50 + 186 }]]],
  ['higher than the room', box(300, 900), true, [[{ y: 50 + 200 }]]],
  ['in sight', box(200, 250), true, []],
  ['in the footer', box(500, 550), false, []],
])('scrolls as far as needed for a field %s', (_, field, isInside, calls) => {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field);
  const ref = { current: null };
  render(<Scroller ref={ref} />);
  const view = screen.UNSAFE_getByType(ScrollView);
  view.props.innerViewRef.current = {
    ...box(50, 2000),
    contains: () => isInside,
  };
  const scrollTo = jest.fn();
  ref.current = { scrollTo, getNativeScrollRef: () => box(100, 400) };

  fireEvent(view, 'layout');
  expect(scrollTo.mock.calls).toEqual(calls);
});
