import * as yup from 'yup';

import { FormPasswordField, SubmitButton } from '../../../components/form/formFields';
import { useValidatedForm } from '../../../components/form/forms';
import { BackHeader } from '../../../components/Header';
import { ScrollScreen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { showToast } from '../../../components/toast';
import { LIMITS } from '../../../utils/limits';
import { useAccount } from '../AccountContext';
import { useSetPassword } from '../queries';

const { min, max } = LIMITS.passwordLength;
const schema = yup.object({
  password: yup
    .string()
    .trim()
    .min(min, `Use at least ${min} characters.`)
    .max(max, `Use ${max} characters or fewer.`),
});

export function PasswordScreen({ navigation }) {
  const { user } = useAccount();
  const setPassword = useSetPassword();
  const form = useValidatedForm(schema, { currentPassword: '', password: '' });

  async function savePassword(passwords) {
    await setPassword(passwords);
    showToast('Password saved.');
    navigation.goBack();
  }

  return (
    <ScrollScreen
      header={<BackHeader title="Password" subtitle={user.email} />}
      footer={<SubmitButton form={form} title="Save password" onSubmit={savePassword} />}
    >
      <Text color="textMuted">
        A password is optional. You can always sign in with an emailed code.
      </Text>
      {user.requiresCurrentPassword && (
        <FormPasswordField
          form={form}
          name="currentPassword"
          label="Current password"
          hint="Forgot it? Sign out, then sign in with a code."
          autoComplete="current-password"
        />
      )}
      <FormPasswordField
        form={form}
        name="password"
        label="New password"
        hint={`At least ${min} characters.`}
        autoComplete="new-password"
      />
    </ScrollScreen>
  );
}
