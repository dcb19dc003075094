import * as yup from 'yup';

import { FormTextField } from '../../../components/form/formFields';
import { useValidatedForm } from '../../../components/form/forms';
import { FormSheet } from '../../../components/form/FormSheet';
import { EMAIL_INPUT_PROPS } from '../../../components/form/TextField';
import { pickChanges } from '../../../utils/collections';
import {
  emailSchema,
  jerseyNumberSchema,
  nameSchema,
  optionalEmailSchema,
  toNumberText,
} from '../../../utils/validation';

const splitEmails = (text) =>
  text
    .toLowerCase()
    .split(/[\s,;]+/)
    .filter(Boolean);

const schema = yup.object({
  displayName: nameSchema.required('Enter a name.'),
  jerseyNumber: jerseyNumberSchema,
  email: optionalEmailSchema,
  parentEmails: yup
    .string()
    .test('emails', 'Enter emails like name@example.com, with commas between.', (text) =>
      splitEmails(text).every((email) => emailSchema.isValidSync(email)),
    ),
});

export function PreviewRowSheet({ row, onSave, onClose }) {
  const form = useValidatedForm(schema, {
    displayName: row.displayName,
    jerseyNumber: toNumberText(row.jerseyNumber),
    email: row.email ?? '',
    parentEmails: row.parentEmails.join(', '),
  });

  function saveRow({ email, parentEmails, ...identity }) {
    const isSamePlayer = Object.keys(pickChanges(row, identity)).length === 0;
    const errors = row.errors.filter(({ code }) => isSamePlayer && code === 'player_removed');
    onSave({
      ...identity,
      email: email || null,
      parentEmails: splitEmails(parentEmails),
      isOnRoster: isSamePlayer && row.isOnRoster,
      errors,
    });
    onClose();
  }

  return (
    <FormSheet
      form={form}
      title="Edit row"
      isTall
      onClose={onClose}
      submitTitle="Done"
      onSubmit={saveRow}
    >
      <FormTextField form={form} name="displayName" label="Name" autoCapitalize="words" />
      <FormTextField form={form} name="jerseyNumber" label="Jersey number" inputMode="numeric" />
      <FormTextField form={form} name="email" label="Player’s email" {...EMAIL_INPUT_PROPS} />
      <FormTextField
        form={form}
        name="parentEmails"
        label="Parent emails"
        hint="Put commas between them."
        {...EMAIL_INPUT_PROPS}
      />
    </FormSheet>
  );
}
