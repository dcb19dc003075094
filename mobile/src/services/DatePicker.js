import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

function IosDatePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  colorScheme,
  accentColor,
  onChange,
  renderContainer,
}) {
  return renderContainer(
    <DateTimePicker
      display="inline"
      mode={mode}
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      themeVariant={colorScheme}
      accentColor={accentColor}
      onValueChange={(event, date) => onChange(date)}
      style={styles.inlinePicker}
    />,
  );
}

/** Resolves with the confirmed date, or with `null` when the dialog is dismissed or fails. */
function openAndroidDialog(options) {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      ...options,
      onValueChange: (event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: () => resolve(null),
    });
  });
}

async function pickAndroidDate({ mode, value, minimumDate, maximumDate }) {
  const date = await openAndroidDialog({ mode: 'date', value, minimumDate, maximumDate });
  if (!date || mode === 'date') return date;

  const dateTime = await openAndroidDialog({ mode: 'time', value: date });
  if (!dateTime) return null;
  // The time dialog supports no minimum or maximum.
  if (minimumDate && dateTime < minimumDate) return minimumDate;
  if (maximumDate && dateTime > maximumDate) return maximumDate;
  return dateTime;
}

function AndroidDatePicker({ mode, value, minimumDate, maximumDate, onChange, onDismiss }) {
  const pickDate = useEffectEvent(() => pickAndroidDate({ mode, value, minimumDate, maximumDate }));
  const reportResult = useEffectEvent((date) => {
    if (date) onChange(date);
    onDismiss();
  });

  useEffect(() => {
    let isMounted = true;
    pickDate().then((date) => {
      if (isMounted) reportResult(date);
    });
    return () => {
      isMounted = false;
      DateTimePickerAndroid.dismiss('date');
      DateTimePickerAndroid.dismiss('time');
    };
  }, []);

  return null;
}

/** @type {import('react').ComponentType<import('./types').DatePickerProps>} */
export const DatePicker = Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;

const styles = StyleSheet.create({
  inlinePicker: { alignSelf: 'center' },
});
