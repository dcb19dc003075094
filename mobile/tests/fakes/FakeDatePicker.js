import { View } from 'react-native';

/** Select a date with `fireEvent(screen.getByTestId('date-picker'), 'change', date)`. */
export function FakeDatePicker({ renderContainer, ...pickerProps }) {
  return renderContainer(<View testID="date-picker" {...pickerProps} />);
}
