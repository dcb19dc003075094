import { FormTextField, SubmitButton } from '../../../components/form/formFields';
import { useUnsavedFormGuard, useValidatedForm } from '../../../components/form/forms';
import { BackHeader } from '../../../components/Header';
import { ScrollScreen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { BirthMonthField, PlayerDetailFields } from '../components/memberFields';
import { memberSchema, toMemberFormValues } from '../memberForm';
import { useAddPlayer } from '../queries';

export function AddPlayerScreen({ navigation }) {
  const addPlayer = useAddPlayer();
  const form = useValidatedForm(memberSchema, toMemberFormValues({ role: 'player' }));
  useUnsavedFormGuard(form);

  async function savePlayer({ role, linkedPlayerIds, ...details }) {
    const player = await addPlayer(details);
    navigation.replace('MemberDetail', { memberId: player.id });
  }

  return (
    <ScrollScreen
      header={<BackHeader title="Add a player" />}
      footer={<SubmitButton form={form} title="Add player" onSubmit={savePlayer} />}
    >
      <Text color="textMuted">
        Coaches log for this player, and parents can follow along. You can invite them to sign in
        later.
      </Text>
      <FormTextField form={form} name="displayName" label="Name" autoCapitalize="words" />
      <PlayerDetailFields form={form} />
      <BirthMonthField form={form} />
    </ScrollScreen>
  );
}
