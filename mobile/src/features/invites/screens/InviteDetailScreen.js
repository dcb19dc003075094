import { useNavigation } from '@react-navigation/native';

import { describeError } from '../../../api/errorMessages';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { CodeCard } from '../../../components/CodeCard';
import { useDialog } from '../../../components/Dialog';
import { EmptyState } from '../../../components/EmptyState';
import { BackHeader } from '../../../components/Header';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { QueryScreen } from '../../../components/QueryScreen';
import { showToast } from '../../../components/toast';
import { useServices } from '../../../services/ServicesContext';
import { joinDetails } from '../../../utils/format';
import { useMembership } from '../../account/AccountContext';
import { formatMemberNames, ROLE_LABELS } from '../../roster/members';
import { usePlayersQuery } from '../../roster/queries';
import { describeInviteExpiry, describeInviteStatus } from '../inviteStatus';
import { useInvitesQuery, useResendInvite, useRevokeInvite } from '../queries';

export function InviteDetailScreen({ navigation, route }) {
  const { sharing } = useServices();
  const { team } = useMembership();
  const query = useInvitesQuery();
  const invite = query.data?.find(({ id }) => id === route.params.inviteId);

  function shareInvite() {
    return sharing.shareText({
      title: `Join ${team.name} on Cagework`,
      message: `Join ${team.name} on Cagework with code ${invite.code}. Sign in as ${invite.email}. ${invite.url}`,
    });
  }

  return (
    <QueryScreen
      query={query}
      skeletonShapes={['card']}
      header={<BackHeader title="Invite" subtitle={invite?.email} />}
      footer={
        invite?.status === 'pending' && (
          <Button title="Share code and link" icon="share-variant-outline" onPress={shareInvite} />
        )
      }
    >
      {() =>
        invite ? (
          <InviteDetails invite={invite} />
        ) : (
          <EmptyState
            icon="email-check-outline"
            title="No longer pending"
            message={describeError({ code: 'pending_invite_not_found' })}
            action={{ title: 'Go back', onPress: () => navigation.goBack() }}
          />
        )
      }
    </QueryScreen>
  );
}

function InviteDetails({ invite }) {
  const navigation = useNavigation();
  const showDialog = useDialog();
  const { canManageRole } = useMembership();
  const resendInvite = useResendInvite();
  const revokeInvite = useRevokeInvite();
  const { data: players } = usePlayersQuery();
  const status = describeInviteStatus(invite);

  async function resend() {
    await resendInvite(invite.id);
    showToast('Sent again, with a new code.');
  }

  function confirmRevocation() {
    showDialog({
      title: 'Revoke this invite?',
      message: `The code and link sent to ${invite.email} will stop working.`,
      confirmTitle: 'Revoke',
      onConfirm: () => revokeInvite(invite.id).then(() => navigation.goBack()),
    });
  }

  return (
    <>
      <CodeCard
        label="Invite code"
        code={invite.code}
        caption={joinDetails(
          ROLE_LABELS[invite.role],
          formatMemberNames(players, [invite.playerId, ...invite.linkedPlayerIds]),
          describeInviteExpiry(invite),
        )}
      />
      <Notice icon="email-outline" {...status} />
      {canManageRole(invite.role) && (
        <RowGroup>
          <ListRow
            icon="email-sync-outline"
            title="Resend"
            subtitle="Replaces the code and restarts the 14 days"
            trailing={null}
            onPress={resend}
          />
          <ListRow
            icon="email-remove-outline"
            title="Revoke invite"
            isDestructive
            trailing={null}
            onPress={confirmRevocation}
          />
        </RowGroup>
      )}
    </>
  );
}
