import * as yup from 'yup';

import { FormTextField, SubmitButton } from '../../../components/form/formFields';
import { useUnsavedFormGuard, useValidatedForm } from '../../../components/form/forms';
import { EMAIL_INPUT_PROPS } from '../../../components/form/TextField';
import { BackHeader } from '../../../components/Header';
import { Notice } from '../../../components/Notice';
import { ScrollScreen } from '../../../components/Screen';
import { emailSchema } from '../../../utils/validation';
import { RoleFields } from '../../roster/components/memberFields';
import { linkedPlayerIdsSchema } from '../../roster/memberForm';
import { useCreateInvite } from '../queries';

const schema = yup.object({
  email: emailSchema,
  role: yup.string(),
  linkedPlayerIds: linkedPlayerIdsSchema,
});

/** With `player` in the params, the invite gives that existing player a sign-in. */
export function InviteFormScreen({ navigation, route }) {
  const { role = 'player', linkedPlayerIds = [], player } = route.params ?? {};
  const createInvite = useCreateInvite();
  const form = useValidatedForm(schema, { email: '', role, linkedPlayerIds });
  useUnsavedFormGuard(form);

  async function sendInvite(values) {
    const invite = await createInvite({
      ...values,
      linkedPlayerIds: values.role === 'parent' ? values.linkedPlayerIds : [],
      playerId: player?.id,
    });
    navigation.replace('InviteDetail', { inviteId: invite.id });
  }

  return (
    <ScrollScreen
      header={<BackHeader title="New invite" subtitle={player?.displayName} />}
      footer={<SubmitButton form={form} title="Send invite" onSubmit={sendInvite} />}
    >
      <FormTextField
        form={form}
        name="email"
        label="Email"
        hint="For a young player, use a parent’s address."
        {...EMAIL_INPUT_PROPS}
        autoComplete="off"
      />
      {player ? (
        <Notice title={`${player.displayName} keeps every session and streak.`} />
      ) : (
        <RoleFields form={form} />
      )}
    </ScrollScreen>
  );
}
