import { useNavigation } from '@react-navigation/native';

import { describeError } from '../../../api/errorMessages';
import { MemberAvatar } from '../../../components/Avatar';
import { RowGroup } from '../../../components/Card';
import { useDialog } from '../../../components/Dialog';
import { EmptyState } from '../../../components/EmptyState';
import { BackHeader } from '../../../components/Header';
import { LinkRow } from '../../../components/LinkRow';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { QueryScreen } from '../../../components/QueryScreen';
import { Section } from '../../../components/Section';
import { formatFullDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/format';
import { useMembership } from '../../account/AccountContext';
import { MemberCard } from '../components/MemberCard';
import { useRemoveMember, useRosterQuery } from '../queries';
import { useConfirmedErasure } from '../useConfirmedErasure';

export function MemberDetailScreen({ navigation, route }) {
  const query = useRosterQuery();
  const member = query.data?.find(({ id }) => id === route.params.memberId);

  return (
    <QueryScreen query={query} header={<BackHeader title="Member" />}>
      {(members) =>
        member ? (
          <MemberDetails member={member} members={members} />
        ) : (
          <EmptyState
            icon="account-off-outline"
            title="Not on the team"
            message={describeError({ code: 'member_not_found' })}
            action={{ title: 'Go back', onPress: () => navigation.goBack() }}
          />
        )
      }
    </QueryScreen>
  );
}

function MemberDetails({ member, members }) {
  const navigation = useNavigation();
  const { id, canManageRole } = useMembership();
  const canEdit = member.id === id || canManageRole(member.role);
  const family = members.filter(
    (other) =>
      other.linkedPlayerIds.includes(member.id) || member.linkedPlayerIds.includes(other.id),
  );
  const consent = member.guardianConsent;

  return (
    <>
      <MemberCard
        member={member}
        editLabel="Edit member"
        onEdit={canEdit && (() => navigation.navigate('EditMember', { memberId: member.id }))}
      />
      {consent && (
        <Notice
          tone="success"
          icon="shield-check-outline"
          title="Guardian’s consent"
          message={joinDetails(
            consent.guardianName,
            formatFullDate(consent.consentedAt),
            `notice version ${consent.noticeVersion}`,
          )}
        />
      )}
      {member.role === 'player' && (
        <RowGroup>
          <LinkRow
            icon="chart-line"
            title="Progress"
            routeName="PlayerProfile"
            params={{ playerId: member.id }}
          />
          <LinkRow
            icon="baseball-bat"
            title="Equipment"
            routeName="Equipment"
            params={{ playerId: member.id }}
          />
          {!member.hasUser && (
            <LinkRow
              icon="email-plus-outline"
              title="Invite to sign in"
              routeName="InviteForm"
              params={{ player: member }}
            />
          )}
          <LinkRow
            icon="account-heart-outline"
            title="Invite a parent"
            routeName="InviteForm"
            params={{ role: 'parent', linkedPlayerIds: [member.id] }}
          />
        </RowGroup>
      )}
      {family.length > 0 && (
        <Section title={member.role === 'player' ? 'Parents' : 'Players'}>
          <RowGroup>
            {family.map((relative) => (
              <ListRow
                key={relative.id}
                leading={<MemberAvatar member={relative} />}
                title={relative.displayName}
                subtitle={relative.email}
                onPress={() => navigation.push('MemberDetail', { memberId: relative.id })}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {canManageRole(member.role) && <RemovalRows member={member} />}
    </>
  );
}

function RemovalRows({ member }) {
  const navigation = useNavigation();
  const showDialog = useDialog();
  const { isAdmin } = useMembership();
  const removeMember = useRemoveMember();
  const confirmErasure = useConfirmedErasure();
  const isPlayer = member.role === 'player';
  const goBack = () => navigation.goBack();

  function confirmRemoval() {
    showDialog({
      title: `Remove ${member.displayName}?`,
      message: isPlayer
        ? 'They lose access at once, and so does a parent with no other player here. Their sessions stay as “Former player”. You can restore them later.'
        : 'They lose access to the team at once. You can restore them later.',
      confirmTitle: 'Remove',
      onConfirm: () => removeMember(member.id).then(goBack),
    });
  }

  return (
    <RowGroup>
      <ListRow
        icon="account-remove-outline"
        title="Remove from team"
        isDestructive
        trailing={null}
        onPress={confirmRemoval}
      />
      {isAdmin && isPlayer && (
        <ListRow
          icon="eraser"
          title="Erase personal data"
          isDestructive
          trailing={null}
          onPress={() => confirmErasure(member, goBack)}
        />
      )}
    </RowGroup>
  );
}
