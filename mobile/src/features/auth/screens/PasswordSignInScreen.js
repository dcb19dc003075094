import * as yup from 'yup';

import { TextButton } from '../../../components/Button';
import {
  FormPasswordField,
  FormTextField,
  SubmitButton,
} from '../../../components/form/formFields';
import { submitForm, useValidatedForm } from '../../../components/form/forms';
import { EMAIL_INPUT_PROPS } from '../../../components/form/TextField';
import { BackHeader } from '../../../components/Header';
import { ScrollScreen } from '../../../components/Screen';
import { emailSchema } from '../../../utils/validation';
import { useAuthRequests } from '../queries';

const schema = yup.object({
  email: emailSchema,
  password: yup.string().required('Enter your password.'),
});

export function PasswordSignInScreen({ navigation, route }) {
  const { signInWithPassword } = useAuthRequests();
  const form = useValidatedForm(schema, { email: route.params.email, password: '' });

  return (
    <ScrollScreen
      header={<BackHeader title="Use your password" />}
      footer={<SubmitButton form={form} title="Sign in" onSubmit={signInWithPassword} />}
    >
      <FormTextField
        form={form}
        name="email"
        label="Email"
        {...EMAIL_INPUT_PROPS}
        autoComplete="username"
      />
      <FormPasswordField
        form={form}
        name="password"
        label="Password"
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={() => submitForm(form, signInWithPassword)}
      />
      <TextButton title="Forgot it? Sign in with a code" onPress={() => navigation.goBack()} />
    </ScrollScreen>
  );
}
