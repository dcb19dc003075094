import * as yup from 'yup';

import { TextButton } from '../../../components/Button';
import { FormCodeField, SubmitButton } from '../../../components/form/formFields';
import { submitForm, useValidatedForm } from '../../../components/form/forms';
import { BackHeader } from '../../../components/Header';
import { ScrollScreen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { showToast } from '../../../components/toast';
import { useAuthRequests } from '../queries';

const CODE_LENGTH = 6;
const keepDigits = (text) => text.replace(/\D/g, '');
const schema = yup.object({
  code: yup
    .string()
    .transform(keepDigits)
    .length(CODE_LENGTH, 'Enter the 6 digits from the email.'),
});

export function VerifyCodeScreen({ route }) {
  const { email } = route.params;
  const { sendSignInCode, signInWithCode } = useAuthRequests();
  const form = useValidatedForm(schema, { code: '' });
  const verifyCode = ({ code }) => signInWithCode({ email, code });

  function changeCode(text) {
    form.setValue('code', keepDigits(text));
    form.clearErrors();
    if (keepDigits(text).length === CODE_LENGTH) submitForm(form, verifyCode);
  }

  async function resendCode() {
    await sendSignInCode(email);
    form.reset();
    showToast('We sent a new code.');
  }

  return (
    <ScrollScreen
      header={<BackHeader title="Check your email" />}
      footer={<SubmitButton form={form} title="Sign in" onSubmit={verifyCode} />}
    >
      <Text variant="lead" color="textMuted">
        We sent a 6-digit code to <Text variant="lead">{email}</Text>. It works for 10 minutes.
      </Text>
      <FormCodeField
        form={form}
        name="code"
        label="Sign-in code"
        inputMode="numeric"
        autoComplete="one-time-code"
        onChangeText={changeCode}
      />
      <TextButton title="Send a new code" onPress={resendCode} />
    </ScrollScreen>
  );
}
