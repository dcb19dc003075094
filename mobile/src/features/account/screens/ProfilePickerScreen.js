import { TextButton } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { TabHeader } from '../../../components/Header';
import { Row } from '../../../components/Layout';
import { ScrollScreen } from '../../../components/Screen';
import { usePendingInviteNavigation } from '../../invites/inviteLinks';
import { useAccount } from '../AccountContext';
import { ProfileList } from '../components/ProfileList';
import { useAccountRefresh } from '../queries';
import { useConfirmedSignOut } from '../useConfirmedSignOut';

export function ProfilePickerScreen({ navigation }) {
  const { user, memberships, removedMemberships, pendingInvites } = useAccount();
  const { refresh } = useAccountRefresh();
  const confirmSignOut = useConfirmedSignOut();
  usePendingInviteNavigation();
  const formerTeamName = removedMemberships.at(-1)?.teamName;

  return (
    <ScrollScreen
      header={
        <TabHeader
          title={memberships.length > 0 ? 'Choose a profile' : 'Your teams'}
          subtitle={user.email}
        />
      }
      onRefresh={refresh}
    >
      {memberships.length === 0 && pendingInvites.length > 0 && (
        <EmptyState
          icon="email-open-outline"
          title="You’re invited"
          message="Open your invite to set up your profile."
        />
      )}
      {memberships.length + pendingInvites.length === 0 && (
        <EmptyState
          icon="account-off-outline"
          title="You’re not on a team"
          message={`${formerTeamName ? `You’re no longer on ${formerTeamName}. ` : ''}Ask a coach to invite this email.`}
        />
      )}
      <ProfileList />
      <Row gap={32} justify="center" wrap>
        <TextButton title="Sign out" color="textMuted" onPress={confirmSignOut} />
        {!user.isPairedDevice && (
          <TextButton
            title="Delete account"
            color="textMuted"
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        )}
      </Row>
    </ScrollScreen>
  );
}
