import { fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { DatePicker } from './DatePicker';

const VALUE = new Date(2027, 2, 10, 16, 30);

/** Returns the native picker, which is the only host element in the container. */
function renderDatePicker(props) {
  render(
    <DatePicker
      mode="datetime"
      value={VALUE}
      colorScheme="dark"
      accentColor="#FFCC00"
      renderContainer={(picker) => <View testID="container">{picker}</View>}
      {...props}
    />,
  );
  return screen.getByTestId('container').findByType('RNDateTimePicker');
}

test('renders a picker in the container with the mode, limit and colour scheme', () => {
  const picker = renderDatePicker({ maximumDate: VALUE });

  expect(picker.props).toMatchObject({
    mode: 'datetime',
    maximumDate: VALUE.getTime(),
    themeVariant: 'dark',
  });
});

test('passes the selected date to onChange', () => {
  const onChange = jest.fn();
  const selectedDate = new Date(2027, 2, 9, 8, 0);
  const picker = renderDatePicker({ onChange });

  fireEvent(picker, 'change', { nativeEvent: { timestamp: selectedDate.getTime() } });

  expect(onChange).toHaveBeenCalledWith(selectedDate);
});
