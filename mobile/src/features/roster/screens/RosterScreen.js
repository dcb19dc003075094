import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { MemberAvatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Button, TextButton } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { BackHeader } from '../../../components/Header';
import { Row } from '../../../components/Layout';
import { LinkRow } from '../../../components/LinkRow';
import { Notice } from '../../../components/Notice';
import { QueryScreen } from '../../../components/QueryScreen';
import { QueryView } from '../../../components/QueryView';
import { Section } from '../../../components/Section';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { toOptions } from '../../../utils/collections';
import { formatCount, joinDetails } from '../../../utils/format';
import { useMembership } from '../../account/AccountContext';
import { describeInviteExpiry, describeInviteStatus } from '../../invites/inviteStatus';
import { useInvitesQuery } from '../../invites/queries';
import { formatMemberNames, ROLE_LABELS } from '../members';
import { useRosterQuery } from '../queries';

const MEMBER_GROUPS = [
  { title: 'Players', roles: ['player'] },
  { title: 'Coaches', roles: ['admin', 'coach'] },
  { title: 'Parents', roles: ['parent'] },
];

export function RosterScreen({ navigation }) {
  const { team } = useMembership();
  const [tab, setTab] = useState('members');
  const rosterQuery = useRosterQuery();
  const invitesQuery = useInvitesQuery();
  const inviteCount = invitesQuery.data?.length;
  const undeliveredCount = invitesQuery.data?.filter(({ deliveryStatus }) =>
    ['failed', 'retrying'].includes(deliveryStatus),
  ).length;

  return (
    <QueryScreen
      query={rosterQuery}
      header={<BackHeader title="Roster" subtitle={team.name} />}
      footer={
        <Button
          title="Invite by email"
          icon="email-plus-outline"
          onPress={() => navigation.navigate('InviteForm')}
        />
      }
    >
      {(members) => (
        <>
          <SegmentedControl
            options={toOptions({
              members: 'Members',
              invites: joinDetails('Invites', inviteCount),
            })}
            value={tab}
            onChange={setTab}
          />
          {tab === 'members' && undeliveredCount > 0 && (
            <Notice
              tone="warning"
              icon="email-alert-outline"
              title={`${formatCount(undeliveredCount, 'invite')} not delivered`}
            >
              <TextButton title="Review" onPress={() => setTab('invites')} />
            </Notice>
          )}
          {tab === 'members' ? (
            <MemberGroups members={members} />
          ) : (
            <QueryView query={invitesQuery}>
              {(invites) => <InviteList invites={invites} />}
            </QueryView>
          )}
        </>
      )}
    </QueryScreen>
  );
}

function MemberGroups({ members }) {
  return (
    <>
      <RowGroup>
        <LinkRow
          icon="table-arrow-down"
          title="Import from a spreadsheet"
          routeName="RosterImport"
        />
        <LinkRow
          icon="account-plus-outline"
          title="Add a player with no email"
          routeName="AddPlayer"
        />
      </RowGroup>
      {MEMBER_GROUPS.map(({ title, roles }) => {
        const groupMembers = members.filter(({ role }) => roles.includes(role));
        return (
          groupMembers.length > 0 && (
            <Section key={title} title={joinDetails(title, groupMembers.length)}>
              <RowGroup>
                {groupMembers.map((member) => (
                  <LinkRow
                    key={member.id}
                    leading={<MemberAvatar member={member} />}
                    title={member.displayName}
                    subtitle={describeMember(member, members)}
                    routeName="MemberDetail"
                    params={{ memberId: member.id }}
                  />
                ))}
              </RowGroup>
            </Section>
          )
        );
      })}
      <RowGroup>
        <LinkRow icon="account-off-outline" title="Removed members" routeName="RemovedMembers" />
      </RowGroup>
    </>
  );
}

function InviteList({ invites }) {
  if (invites.length === 0)
    return (
      <EmptyState
        icon="email-outline"
        title="No pending invites"
        message="Invites wait here until they’re accepted."
      />
    );
  return (
    <RowGroup>
      {invites.map((invite) => (
        <InviteRow key={invite.id} invite={invite} />
      ))}
    </RowGroup>
  );
}

function InviteRow({ invite }) {
  const navigation = useNavigation();
  const status = describeInviteStatus(invite);
  const details = joinDetails(ROLE_LABELS[invite.role], describeInviteExpiry(invite));

  return (
    <Touchable
      label={`${invite.email}, ${details}`}
      accessibilityHint={status.title}
      onPress={() => navigation.navigate('InviteDetail', { inviteId: invite.id })}
      style={styles.invite}
    >
      <Text variant="rowTitle">{invite.email}</Text>
      <Row gap={8}>
        <Text variant="caption" color="textMuted" fill>
          {details}
        </Text>
        <Badge {...status} />
      </Row>
    </Touchable>
  );
}

function describeMember(member, members) {
  if (member.role === 'parent')
    return `Parent of ${formatMemberNames(members, member.linkedPlayerIds)}`;
  if (member.role === 'player')
    return joinDetails(member.position, !member.hasUser && 'No sign-in yet');
  return ROLE_LABELS[member.role];
}

const styles = StyleSheet.create({ invite: { paddingVertical: 12 } });
