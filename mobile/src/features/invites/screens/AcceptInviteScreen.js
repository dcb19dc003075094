import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { describeError } from '../../../api/errorMessages';
import { LogoMark } from '../../../components/artwork';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { FormTextField, SubmitButton } from '../../../components/form/formFields';
import { useUnsavedFormGuard, useValidatedForm } from '../../../components/form/forms';
import { BackHeader } from '../../../components/Header';
import { Column, Row } from '../../../components/Layout';
import { ErrorState } from '../../../components/QueryView';
import { Screen, ScrollContent, ScrollScreen } from '../../../components/Screen';
import { Skeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { showToast } from '../../../components/toast';
import { useAccount } from '../../account/AccountContext';
import { switchMembership } from '../../account/accountSlice';
import { PlayerDetailFields } from '../../roster/components/memberFields';
import { FormPlayerChecklist } from '../../roster/components/playerPickers';
import { memberSchema, toMemberFormValues } from '../../roster/memberForm';
import { ROLE_LABELS } from '../../roster/members';
import { GuardianConsentFields, guardianConsentSchema } from '../components/GuardianConsentFields';
import { useAcceptInvite, useReceivedInviteQuery } from '../queries';

export function AcceptInviteScreen({ navigation, route }) {
  const { user } = useAccount();
  const { data: invite, error, refetch } = useReceivedInviteQuery(route.params.code);
  const header = <BackHeader title="Join the team" subtitle={user.email} />;

  if (invite)
    return (
      <Screen header={header}>
        <ProfileSetupForm invite={invite} />
      </Screen>
    );
  return (
    <ScrollScreen header={header}>
      {!error && <Skeleton shapes={['row', 'card']} />}
      {error?.isRejection && (
        <EmptyState
          icon="email-remove-outline"
          title="This invite won’t work"
          message={describeError(error)}
          action={{ title: 'Go back', onPress: () => navigation.goBack() }}
        />
      )}
      {error && !error.isRejection && <ErrorState error={error} onRetry={refetch} />}
    </ScrollScreen>
  );
}

function ProfileSetupForm({ invite }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const acceptInvite = useAcceptInvite();
  const schema = invite.requiresGuardianConsent
    ? memberSchema.concat(guardianConsentSchema)
    : memberSchema;
  const form = useValidatedForm(schema, {
    ...toMemberFormValues({
      ...invite.player,
      role: invite.role,
      linkedPlayerIds: invite.linkedPlayers.map(({ id }) => id),
    }),
    guardianName: '',
    hasConsented: false,
  });
  useUnsavedFormGuard(form);

  async function joinTeam({
    displayName,
    jerseyNumber,
    position,
    throws,
    linkedPlayerIds,
    guardianName,
  }) {
    const membership = await acceptInvite({
      code: invite.code,
      displayName,
      jerseyNumber,
      position,
      throws,
      linkedPlayerIds,
      guardianName: guardianName || null,
    });
    navigation.popToTop();
    dispatch(switchMembership(membership.id));
    showToast(`Welcome to ${invite.teamName}!`);
  }

  return (
    <ScrollContent footer={<SubmitButton form={form} title="Join the team" onSubmit={joinTeam} />}>
      <Card>
        <Row>
          <LogoMark size={52} />
          <Column gap={4} align="flex-start" fill>
            <Text variant="cardTitle">{invite.teamName}</Text>
            <Badge title={ROLE_LABELS[invite.role]} tone="accent" />
          </Column>
        </Row>
      </Card>
      <FormTextField
        form={form}
        name="displayName"
        label={invite.role === 'player' ? 'Player’s name' : 'Your name'}
        hint="Everyone on the team sees it."
        autoComplete="name"
        autoCapitalize="words"
      />
      {invite.role === 'player' && <PlayerDetailFields form={form} />}
      {invite.role === 'parent' && (
        <FormPlayerChecklist
          form={form}
          name="linkedPlayerIds"
          label="Your players"
          players={invite.linkedPlayers}
        />
      )}
      {invite.requiresGuardianConsent && <GuardianConsentFields form={form} />}
    </ScrollContent>
  );
}
