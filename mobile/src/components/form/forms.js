import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useForm, useFormState } from 'react-hook-form';

import { describeError } from '../../api/errorMessages';
import { useDialog } from '../Dialog';

export function useValidatedForm(schema, defaultValues) {
  return useForm({ resolver: yupResolver(schema), defaultValues });
}

/** Validates, then calls `onSubmit(values)`. A server error appears under the field that it names. */
export function submitForm(form, onSubmit) {
  return form.handleSubmit(async (values) => {
    try {
      await onSubmit(values);
    } catch (error) {
      const fieldName = Object.keys(error.fieldErrors ?? {}).find((name) => name in values);
      form.setError(fieldName ?? 'root', { type: error.code, message: describeError(error) });
    }
  })();
}

/** Asks before the user leaves a screen whose form has unsaved changes. */
export function useUnsavedFormGuard(form) {
  const { isDirty, isSubmitting, isSubmitSuccessful } = useFormState({ control: form.control });

  useDiscardGuard(isDirty && !isSubmitting && !isSubmitSuccessful);
}

export function useDiscardGuard(hasUnsavedChanges) {
  const navigation = useNavigation();
  const showDialog = useDialog();

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    showDialog({
      title: 'Discard your changes?',
      message: 'What you entered here hasn’t been saved.',
      confirmTitle: 'Discard',
      cancelTitle: 'Keep editing',
      onConfirm: () => navigation.dispatch(data.action),
    });
  });
}
