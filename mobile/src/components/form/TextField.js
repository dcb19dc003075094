import { useState } from 'react';
import { TextInput } from 'react-native';

import { createStyleHook, useTheme } from '../../theme/ThemeProvider';
import { radius, sizes, typography } from '../../theme/tokens';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field } from './Field';

export const EMAIL_INPUT_PROPS = {
  icon: 'email-outline',
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
  placeholder: 'name@example.com',
};

/** With `isLabelHidden`, the label is only for screen readers. */
export function TextField({
  label,
  isLabelHidden,
  hint,
  errorMessage,
  icon,
  unit,
  trailing,
  fill,
  multiline,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus() {
    setIsFocused(true);
    onFocus?.();
  }

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <Field
      label={isLabelHidden ? undefined : label}
      hint={hint}
      errorMessage={errorMessage}
      fill={fill}
    >
      <Row
        gap={10}
        style={[styles.box, isFocused && styles.focused, errorMessage && styles.invalid]}
      >
        {icon && <Icon name={icon} size={20} color="textMuted" />}
        <TextInput
          aria-label={label}
          multiline={multiline}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.accent}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={2}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[styles.input, multiline && styles.multiline, inputStyle]}
          {...inputProps}
        />
        {unit && (
          <Text variant="caption" color="textMuted">
            {unit}
          </Text>
        )}
        {trailing}
      </Row>
    </Field>
  );
}

export function SearchField({ label, value, onChangeText, onFocus }) {
  const clearButton = (
    <FieldButton icon="close-circle" label="Clear search" onPress={() => onChangeText('')} />
  );

  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      icon="magnify"
      autoCorrect={false}
      enterKeyHint="search"
      value={value}
      onChangeText={onChangeText}
      onFocus={onFocus}
      trailing={value !== '' && clearButton}
    />
  );
}

export function FieldButton({ icon, label, onPress }) {
  const styles = useStyles();

  return (
    <Touchable label={label} onPress={onPress} style={styles.fieldButton}>
      <Icon name={icon} size={20} color="textMuted" />
    </Touchable>
  );
}

/** Looks like a text field, and opens a picker. */
export function PickerField({
  label,
  isLabelHidden,
  icon,
  text,
  placeholder,
  disabled,
  onPress,
  ...fieldProps
}) {
  const styles = useStyles();

  return (
    <Field label={isLabelHidden ? undefined : label} {...fieldProps}>
      <Touchable label={`${label}, ${text || placeholder}`} disabled={disabled} onPress={onPress}>
        <Row gap={10} style={[styles.box, fieldProps.errorMessage && styles.invalid]}>
          {icon && <Icon name={icon} size={20} color="textMuted" />}
          <Text variant="input" color={text ? 'text' : 'textMuted'} numberOfLines={2} fill>
            {text || placeholder}
          </Text>
          <Icon name="chevron-right" size={20} color="textMuted" />
        </Row>
      </Touchable>
    </Field>
  );
}

const useStyles = createStyleHook((colors) => ({
  box: {
    minHeight: sizes.control,
    paddingHorizontal: 13,
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 3,
    padding: 0,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 84, maxHeight: 220, paddingVertical: 14, verticalAlign: 'top' },
  fieldButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginHorizontal: -10,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
