import { MemberAvatar } from '../../../components/Avatar';
import { Button, TextButton } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { BackHeader } from '../../../components/Header';
import { ListRow } from '../../../components/ListRow';
import { QueryList } from '../../../components/QueryList';
import { Screen } from '../../../components/Screen';
import { showToast } from '../../../components/toast';
import { useMembership } from '../../account/AccountContext';
import { ROLE_LABELS } from '../members';
import { useRemovedMembersQuery, useRestoreMember } from '../queries';
import { useConfirmedErasure } from '../useConfirmedErasure';

export function RemovedMembersScreen() {
  const query = useRemovedMembersQuery();

  return (
    <Screen header={<BackHeader title="Removed members" />}>
      <QueryList
        query={query}
        renderItem={({ item }) => <RemovedMemberCard member={item} />}
        emptyState={
          <EmptyState
            icon="account-off-outline"
            title="Nobody’s been removed"
            message="If you remove someone, you can restore them from here."
          />
        }
      />
    </Screen>
  );
}

function RemovedMemberCard({ member }) {
  const { isAdmin, canManageRole } = useMembership();
  const restoreMember = useRestoreMember();
  const confirmErasure = useConfirmedErasure();

  async function restore() {
    await restoreMember(member.id);
    showToast(`${member.displayName} is back on the team.`);
  }

  return (
    <RowGroup>
      <ListRow
        leading={<MemberAvatar member={member} />}
        title={member.displayName}
        subtitle={ROLE_LABELS[member.role]}
        trailing={
          canManageRole(member.role) && (
            <Button
              title="Restore"
              label={`Restore ${member.displayName}`}
              variant="secondary"
              isCompact
              onPress={restore}
            />
          )
        }
      />
      {isAdmin && member.role === 'player' && (
        <TextButton
          title="Erase personal data"
          color="danger"
          onPress={() => confirmErasure(member)}
        />
      )}
    </RowGroup>
  );
}
