import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render, screen } from '@testing-library/react-native';

import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const VALUE = new Date(2027, 2, 10, 16, 30);
const PREVIOUS_DAY = new Date(2027, 2, 9, 16, 30);

function renderDatePicker(props) {
  const handlers = { onChange: jest.fn(), onDismiss: jest.fn() };
  render(<DatePicker value={VALUE} {...handlers} {...props} />);
  return handlers;
}

function getOpenDialog() {
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

function confirmDialog(date) {
  return act(async () => getOpenDialog().onValueChange({}, date));
}

function cancelDialog() {
  return act(async () => getOpenDialog().onDismiss());
}

test('reports a confirmed date and dismisses', async () => {
  const { onChange, onDismiss } = renderDatePicker({ mode: 'date' });

  await confirmDialog(PREVIOUS_DAY);

  expect(onChange.mock.calls).toEqual([[PREVIOUS_DAY]]);
  expect(onDismiss).toHaveBeenCalledTimes(1);
});

test('datetime mode opens the time dialog on the confirmed date', async () => {
  renderDatePicker({ mode: 'datetime' });

  await confirmDialog(PREVIOUS_DAY);

  expect(getOpenDialog()).toMatchObject({ mode: 'time', value: PREVIOUS_DAY });
});

test('datetime mode reports one change after both dialogs', async () => {
  const { onChange } = renderDatePicker({ mode: 'datetime' });
  const dateTime = new Date(2027, 2, 9, 8, 15);

  await confirmDialog(PREVIOUS_DAY);
  await confirmDialog(dateTime);

  expect(onChange.mock.calls).toEqual([[dateTime]]);
});

test.each([
  ['maximumDate', new Date(2027, 2, 10, 23, 0)],
  ['minimumDate', new Date(2027, 2, 10, 1, 0)],
])('clamps the time to %s', async (limitName, dateTime) => {
  const { onChange } = renderDatePicker({ mode: 'datetime', [limitName]: VALUE });

  await confirmDialog(VALUE);
  await confirmDialog(dateTime);

  expect(onChange).toHaveBeenCalledWith(VALUE);
});

test('cancelling the date dialog dismisses without a change', async () => {
  const { onChange, onDismiss } = renderDatePicker({ mode: 'datetime' });

  await cancelDialog();

  expect(onChange).not.toHaveBeenCalled();
  expect(onDismiss).toHaveBeenCalledTimes(1);
});

test('cancelling the time dialog discards the confirmed date', async () => {
  const { onChange, onDismiss } = renderDatePicker({ mode: 'datetime' });

  await confirmDialog(PREVIOUS_DAY);
  await cancelDialog();

  expect(onChange).not.toHaveBeenCalled();
  expect(onDismiss).toHaveBeenCalledTimes(1);
});

test('a re-render does not reopen the dialog', () => {
  renderDatePicker({ mode: 'date' });

  screen.rerender(<DatePicker mode="date" value={new Date(VALUE)} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('unmounting closes the dialog', () => {
  renderDatePicker({ mode: 'date' });

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
