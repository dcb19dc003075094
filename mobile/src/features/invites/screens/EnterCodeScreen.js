import { useDispatch, useSelector } from 'react-redux';
import * as yup from 'yup';

import { RowGroup } from '../../../components/Card';
import { FormCodeField, SubmitButton } from '../../../components/form/formFields';
import { submitForm, useValidatedForm } from '../../../components/form/forms';
import { BackHeader } from '../../../components/Header';
import { ListRow } from '../../../components/ListRow';
import { ScrollScreen } from '../../../components/Screen';
import { selectToken, setPendingInviteCode } from '../../auth/authSlice';
import { useAuthRequests } from '../../auth/queries';
import { normalizeCode } from '../inviteLinks';
import { usePreviewInvite } from '../queries';

const INVITE_CODE_LENGTH = 6;
const PAIRING_CODE_LENGTH = 8;
const schema = yup.object({
  code: yup.string().transform(normalizeCode).min(INVITE_CODE_LENGTH, 'Enter the whole code.'),
});

export function EnterCodeScreen({ navigation }) {
  const dispatch = useDispatch();
  const isSignedIn = useSelector(selectToken) !== null;
  const previewInvite = usePreviewInvite();
  const { pairDevice } = useAuthRequests();
  const form = useValidatedForm(schema, { code: '' });

  async function submitCode({ code }) {
    if (!isSignedIn && code.length === PAIRING_CODE_LENGTH) {
      await pairDevice(code);
      return;
    }
    await previewInvite(code);
    navigation.goBack();
    dispatch(setPendingInviteCode(code));
  }

  return (
    <ScrollScreen
      header={<BackHeader title="Enter your code" />}
      footer={<SubmitButton form={form} title="Continue" onSubmit={submitCode} />}
    >
      <FormCodeField
        form={form}
        name="code"
        label="Code"
        autoCapitalize="characters"
        autoComplete="off"
        enterKeyHint="go"
        onSubmitEditing={() => submitForm(form, submitCode)}
      />
      <RowGroup>
        <ListRow
          icon="email-open-outline"
          title="Invite code"
          subtitle="6 characters, from your invite email or your coach."
        />
        {!isSignedIn && (
          <ListRow
            icon="cellphone-link"
            title="Pairing code"
            subtitle="8 characters, from your parent’s phone. It signs you in with no email."
          />
        )}
      </RowGroup>
    </ScrollScreen>
  );
}
