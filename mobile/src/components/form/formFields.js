import { format, parseISO } from 'date-fns';
import { useState } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { typography } from '../../theme/tokens';
import { toIsoDate } from '../../utils/dates';
import { Button } from '../Button';
import { RowGroup } from '../Card';
import { ChipGroup } from '../Chip';
import { SwitchRow } from '../ListRow';
import { ErrorNotice } from '../Notice';
import { DateField } from './DateField';
import { Field } from './Field';
import { submitForm } from './forms';
import { SelectField } from './SelectField';
import { FieldButton, TextField } from './TextField';

// The fields of a form from `useValidatedForm`. Each takes the `form` and its field's `name`.

export function useFormField(form, name) {
  const { field, fieldState } = useController({ control: form.control, name });

  // `field.onChange` returns a promise, which would make a button or a row appear busy.
  function onChange(value) {
    field.onChange(value);
  }

  return { value: field.value, onChange, errorMessage: fieldState.error?.message };
}

export function FormTextField({ form, name, ...props }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name });

  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      errorMessage={fieldState.error?.message}
      {...props}
    />
  );
}

export function FormPasswordField(props) {
  const [isVisible, setIsVisible] = useState(false);
  const toggle = (
    <FieldButton
      icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
      label={isVisible ? 'Hide password' : 'Show password'}
      onPress={() => setIsVisible(!isVisible)}
    />
  );

  return (
    <FormTextField
      icon="lock-outline"
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={toggle}
      {...props}
    />
  );
}

export function FormCodeField(props) {
  return (
    <FormTextField
      autoFocus
      autoCorrect={false}
      maxFontSizeMultiplier={1}
      inputStyle={styles.code}
      {...props}
    />
  );
}

/** With `isOptional`, pressing the selected chip sets the value to null. */
export function FormChipField({ form, name, options, isOptional, ...fieldProps }) {
  const { value, onChange, errorMessage } = useFormField(form, name);

  return (
    <Field errorMessage={errorMessage} {...fieldProps}>
      <ChipGroup
        options={options}
        value={value}
        onChange={(pressedValue) =>
          onChange(isOptional && pressedValue === value ? null : pressedValue)
        }
      />
    </Field>
  );
}

export function FormSelectField({ form, name, ...props }) {
  return <SelectField {...useFormField(form, name)} {...props} />;
}

export function FormSwitchField({ form, name, ...rowProps }) {
  const { value, onChange, errorMessage } = useFormField(form, name);

  return (
    <Field errorMessage={errorMessage}>
      <RowGroup>
        <SwitchRow value={value} onChange={onChange} {...rowProps} />
      </RowGroup>
    </Field>
  );
}

/** The value is a date as YYYY-MM-DD. */
export function FormDateField({ form, name, ...props }) {
  const { value, onChange, errorMessage } = useFormField(form, name);

  return (
    <DateField
      value={parseISO(value)}
      text={format(parseISO(value), 'EEE, MMM d, yyyy')}
      errorMessage={errorMessage}
      onChange={(date) => onChange(toIsoDate(date))}
      {...props}
    />
  );
}

/** The form's button, below any error that belongs to no field. */
export function SubmitButton({ form, onSubmit, ...props }) {
  const { errors, isSubmitting } = useFormState({ control: form.control });

  return (
    <>
      <ErrorNotice message={errors.root?.message} />
      <Button isPending={isSubmitting} onPress={() => submitForm(form, onSubmit)} {...props} />
    </>
  );
}

const styles = StyleSheet.create({
  code: {
    fontFamily: typography.number.fontFamily,
    fontSize: 28,
    minHeight: 68,
    letterSpacing: 6,
    textAlign: 'center',
  },
});
