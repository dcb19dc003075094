import * as yup from 'yup';

import { Card } from '../../../components/Card';
import { Field } from '../../../components/form/Field';
import { FormTextField, useFormField } from '../../../components/form/formFields';
import { CheckRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { nameSchema } from '../../../utils/validation';

// The server records each consent with `GUARDIAN_NOTICE_VERSION`. Raise it when this text changes.
const NOTICE =
  'Cagework stores this player’s name, training sessions, and any photos, videos and birth month that are added. Only the team’s coaches, players and parents see them. There are no ads and no tracking. You can delete the account, or ask the team’s admin to erase this data, at any time.';

export const guardianConsentSchema = yup.object({
  guardianName: nameSchema.required('A parent or guardian needs to enter their name.'),
  hasConsented: yup.boolean().isTrue('A parent or guardian needs to agree.'),
});

export function GuardianConsentFields({ form }) {
  const consent = useFormField(form, 'hasConsented');

  return (
    <Section title="For a parent or guardian">
      <Card>
        <Text color="textMuted">{NOTICE}</Text>
        <FormTextField
          form={form}
          name="guardianName"
          label="Parent or guardian’s name"
          autoComplete="name"
          autoCapitalize="words"
        />
        <Field errorMessage={consent.errorMessage}>
          <CheckRow
            title="I’m this player’s parent or guardian, and I agree"
            isChecked={consent.value}
            onPress={() => consent.onChange(!consent.value)}
          />
        </Field>
      </Card>
    </Section>
  );
}
