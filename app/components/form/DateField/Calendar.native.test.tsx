import '@config/i18n';

import { fireEvent, render, screen } from '@testing-library/react-native';

import { Calendar } from './Calendar';

const button = name => screen.getByRole('button', { name });

it('steps by year and month to a leap day', () => {
  const onChoose = jest.fn();
  render(<Calendar value="2027-03-31" weekStart={0} onChoose={onChoose} />);
  expect(
    screen.getByRole('radio', { name: 'Wed, Mar 31, 2027' }),
  ).toBeChecked();

  fireEvent.press(button('Next year'));
  fireEvent.press(button('Previous month'));
  expect(screen.getAllByRole('radio')).toHaveLength(29);
  fireEvent.press(screen.getByText('29'));
  expect(onChoose).toHaveBeenCalledWith('2028-02-29');
});

it('stops at the first month that a record may have', () => {
  render(<Calendar value="1900-02-10" weekStart={1} onChoose={jest.fn()} />);
  expect(button('Previous year')).toBeDisabled();
  fireEvent.press(button('Previous month'));
  expect(button('Previous month')).toBeDisabled();
  expect(screen.getAllByRole('radio')).toHaveLength(31);
});
