import { format, parse } from 'date-fns';

const INPUTS_BY_MODE = {
  date: { type: 'date', label: 'Date', pattern: 'yyyy-MM-dd' },
  datetime: { type: 'datetime-local', label: 'Date and time', pattern: "yyyy-MM-dd'T'HH:mm" },
};

/** @param {import('../../mobile/src/services/types').DatePickerProps} props */
export function PreviewDatePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  colorScheme,
  accentColor,
  onChange,
  renderContainer,
}) {
  const { type, label, pattern } = INPUTS_BY_MODE[mode];

  function handleChange({ target }) {
    if (target.validity.valid) onChange(parse(target.value, pattern, value));
  }

  // The input is uncontrolled because a partly typed date is invalid and is not reported.
  return renderContainer(
    <input
      required
      type={type}
      aria-label={label}
      data-testid="date-picker"
      defaultValue={format(value, pattern)}
      min={minimumDate && format(minimumDate, pattern)}
      max={maximumDate && format(maximumDate, pattern)}
      onChange={handleChange}
      style={{ ...inputStyle, colorScheme, border: `1.5px solid ${accentColor}` }}
    />,
  );
}

const inputStyle = {
  boxSizing: 'border-box',
  width: '100%',
  height: 56,
  padding: '0 16px',
  borderRadius: 14,
  outline: 'none',
  background: 'rgba(128, 128, 128, 0.12)',
  font: '18px Outfit-SemiBold, sans-serif',
};
