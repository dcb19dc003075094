import { useState } from 'react';

import { useServices } from '../../services/ServicesContext';
import { useTheme } from '../../theme/ThemeProvider';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { PickerField } from './TextField';

/** Opens the platform's date picker. `value` and the bounds are `Date` objects. */
export function DateField({
  mode = 'date',
  value,
  minimumDate,
  maximumDate,
  onChange,
  ...fieldProps
}) {
  const { DatePicker } = useServices();
  const { colors, colorScheme } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const closePicker = () => setIsOpen(false);

  return (
    <>
      <PickerField icon="calendar-blank-outline" onPress={() => setIsOpen(true)} {...fieldProps} />
      {isOpen && (
        <DatePicker
          mode={mode}
          value={value}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          colorScheme={colorScheme}
          accentColor={colors.accentText}
          onChange={onChange}
          onDismiss={closePicker}
          renderContainer={(picker) => (
            <Sheet
              title={fieldProps.label}
              onClose={closePicker}
              footer={<Button title="Done" onPress={closePicker} />}
            >
              {picker}
            </Sheet>
          )}
        />
      )}
    </>
  );
}
