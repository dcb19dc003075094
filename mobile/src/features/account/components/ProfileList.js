import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { MemberAvatar } from '../../../components/Avatar';
import { RowGroup } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { joinDetails } from '../../../utils/format';
import { ROLE_LABELS } from '../../roster/members';
import { useAccount, useMembership } from '../AccountContext';
import { switchMembership } from '../accountSlice';
import { useAccountRefresh } from '../queries';

/** The user's profiles and invites. `onLeave` runs before each switch or navigation. */
export function ProfileList({ currentMembershipId, onLeave }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { user, memberships, pendingInvites } = useAccount();

  function selectMembership(membership) {
    onLeave?.();
    dispatch(switchMembership(membership.id));
  }

  function openScreen(routeName, params) {
    onLeave?.();
    navigation.navigate(routeName, params);
  }

  return (
    <RowGroup>
      {memberships.map((membership) => (
        <ListRow
          key={membership.id}
          leading={<MemberAvatar member={membership} />}
          title={membership.displayName}
          subtitle={joinDetails(ROLE_LABELS[membership.role], membership.team.name)}
          aria-selected={membership.id === currentMembershipId}
          trailing={
            membership.id === currentMembershipId ? (
              <Icon name="check-circle" color="accentText" />
            ) : undefined
          }
          onPress={() => selectMembership(membership)}
        />
      ))}
      {pendingInvites.map((invite) => (
        <ListRow
          key={invite.id}
          icon="email-open-outline"
          title={`Join ${invite.teamName}`}
          subtitle={joinDetails(`Invited as ${invite.role}`, invite.player?.displayName)}
          onPress={() => openScreen('AcceptInvite', { code: invite.code })}
        />
      ))}
      {!user.isPairedDevice && (
        <ListRow
          icon="ticket-confirmation-outline"
          title="Enter an invite code"
          onPress={() => openScreen('EnterCode')}
        />
      )}
    </RowGroup>
  );
}

export function ProfileSwitcherSheet({ onClose }) {
  const { id } = useMembership();
  useAccountRefresh();

  return (
    <Sheet title="Switch profile" onClose={onClose}>
      <ProfileList currentMembershipId={id} onLeave={onClose} />
    </Sheet>
  );
}
