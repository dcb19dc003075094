import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { TextButton } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { LinkRow } from '../../../components/LinkRow';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { dismissChecklist, selectIsChecklistDismissed } from '../../../store/preferencesSlice';
import { useMembership } from '../../account/AccountContext';
import { useInvitesQuery } from '../../invites/queries';
import { useRosterQuery } from '../../roster/queries';

/** The first steps of a new team, for its admin. */
export function SetupChecklist() {
  const dispatch = useDispatch();
  const { team } = useMembership();
  const isDismissed = useSelector((state) => selectIsChecklistDismissed(state, team.id));
  const { data: members } = useRosterQuery();
  const { data: invites } = useInvitesQuery({ enabled: !isDismissed });
  if (isDismissed || !members || !invites) return null;

  const hasRole = (role) => [...members, ...invites].some((entry) => entry.role === role);
  const steps = [
    { title: 'Confirm the season', isDone: team.isSeasonConfirmed, routeName: 'TeamSettings' },
    { title: 'Invite players', isDone: hasRole('player'), routeName: 'Roster' },
    {
      title: 'Invite parents',
      isDone: hasRole('parent'),
      routeName: 'InviteForm',
      params: { role: 'parent' },
    },
  ];
  const doneCount = steps.filter((step) => step.isDone).length;
  if (doneCount === steps.length) return null;

  return (
    <Card gap={0} style={styles.card}>
      <Row>
        <Text variant="cardTitle" fill>
          Set up your team
        </Text>
        <TextButton
          title="Hide"
          label="Hide the checklist"
          color="textMuted"
          onPress={() => dispatch(dismissChecklist(team.id))}
        />
      </Row>
      <ProgressBar fraction={doneCount / steps.length} />
      {steps.map(({ isDone, ...step }) => (
        <LinkRow
          key={step.title}
          {...step}
          accessibilityHint={isDone ? 'Done' : 'To do'}
          leading={
            <Icon
              name={isDone ? 'check-circle' : 'circle-outline'}
              size={26}
              color={isDone ? 'success' : 'textMuted'}
            />
          }
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 6 } });
