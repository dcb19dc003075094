import { useState } from 'react';

import { MemberAvatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { useDialog } from '../../../components/Dialog';
import { BackHeader } from '../../../components/Header';
import { ListRow, SwitchRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { ScrollScreen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { toggleValue } from '../../../utils/collections';
import { formatList, joinDetails } from '../../../utils/format';
import { ROLE_LABELS } from '../../roster/members';
import { useAccount } from '../AccountContext';
import { useDeleteAccount } from '../queries';

export function DeleteAccountScreen() {
  const showDialog = useDialog();
  const deleteAccount = useDeleteAccount();
  const { user, memberships, removedMemberships } = useAccount();
  const [keptPlayerIds, setKeptPlayerIds] = useState([]);
  const players = memberships.filter(({ role }) => role === 'player');

  function confirmDeletion() {
    const erasedNames = [
      ...new Set(
        memberships
          .filter(({ id }) => !keptPlayerIds.includes(id))
          .map(({ displayName }) => displayName),
      ),
    ];
    showDialog({
      title: 'Delete your account?',
      message: `This erases ${formatList([user.email, ...erasedNames.map((name) => `${name}’s profile`)])}, and any sessions not yet sent. It can’t be undone.`,
      confirmTitle: 'Delete for good',
      onConfirm: () => deleteAccount(keptPlayerIds),
    });
  }

  return (
    <ScrollScreen
      header={<BackHeader title="Delete account" subtitle={user.email} />}
      footer={<Button title="Delete my account" variant="danger" onPress={confirmDeletion} />}
    >
      <Notice
        tone="danger"
        icon="alert-outline"
        title="This can’t be undone"
        message="Your email, names, notes, results, photos, videos, equipment, feedback and high-fives are erased. Only rep counts with no name stay, so team goals still add up."
      />
      {memberships.length + removedMemberships.length > 0 && (
        <Section title="Your profiles">
          <RowGroup>
            {memberships.map((member) => (
              <ListRow
                key={member.id}
                leading={<MemberAvatar member={member} />}
                title={member.displayName}
                subtitle={joinDetails(ROLE_LABELS[member.role], member.team.name)}
                trailing={
                  keptPlayerIds.includes(member.id) ? (
                    <Badge title="Stays" tone="success" />
                  ) : (
                    <Badge title="To erase" tone="danger" />
                  )
                }
              />
            ))}
            {removedMemberships.map((member) => (
              <ListRow
                key={member.id}
                icon="account-off-outline"
                title={member.teamName}
                subtitle={`Former ${member.role}`}
                trailing={<Badge title="To erase" tone="danger" />}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {players.length > 0 && (
        <Section title="Keep playing without an account">
          <RowGroup>
            {players.map((player) => (
              <SwitchRow
                key={player.id}
                title={`Leave ${player.displayName} on the roster`}
                subtitle={`Their history stays with ${player.team.name}, and coaches log for them.`}
                value={keptPlayerIds.includes(player.id)}
                onChange={() => setKeptPlayerIds(toggleValue(keptPlayerIds, player.id))}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </ScrollScreen>
  );
}
