import { PlayerAvatar } from '../../../components/Avatar';
import { Button, IconButton } from '../../../components/Button';
import { Card, RowGroup } from '../../../components/Card';
import { useDialog } from '../../../components/Dialog';
import { BackHeader } from '../../../components/Header';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { ProgressBar } from '../../../components/ProgressBar';
import { QueryScreen } from '../../../components/QueryScreen';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { formatDateRange } from '../../../utils/dates';
import { formatNumber } from '../../../utils/format';
import { useMembership } from '../../account/AccountContext';
import { GoalSummary } from '../components/GoalCard';
import { getGoalTitle } from '../goalText';
import { useDeleteGoal, useGoalQuery, useJoinGoal } from '../queries';

export function GoalDetailScreen({ navigation, route }) {
  const { goalId } = route.params;
  const showDialog = useDialog();
  const { id, isCoach, isPlayer } = useMembership();
  const query = useGoalQuery(goalId);
  const joinGoal = useJoinGoal(goalId);
  const deleteGoal = useDeleteGoal(goalId);
  const goal = query.error?.isRejection ? undefined : query.data;
  const canJoin = isPlayer && goal?.isOpen && !goal.isFinished && !goal.participantIds.includes(id);

  function confirmDeletion() {
    showDialog({
      title: 'Delete this goal?',
      message: `“${getGoalTitle(goal)}” disappears for everyone. The sessions stay.`,
      confirmTitle: 'Delete',
      onConfirm: () => deleteGoal().then(() => navigation.goBack()),
    });
  }

  return (
    <QueryScreen
      query={query}
      skeletonShapes={['card', 'row', 'row']}
      footer={canJoin && <Button title="Join this challenge" onPress={joinGoal} />}
      header={
        <BackHeader title="Goal" subtitle={goal && formatDateRange(goal.startDate, goal.endDate)}>
          {isCoach && goal && (
            <IconButton
              icon="pencil-outline"
              label="Edit goal"
              onPress={() => navigation.navigate('GoalForm', { goal })}
            />
          )}
        </BackHeader>
      }
    >
      {() => (
        <>
          <Card gap={10}>
            <GoalSummary goal={goal} />
          </Card>
          {goal.contributions.length > 0 && <Contributions goal={goal} />}
          {isCoach && (
            <RowGroup>
              <ListRow
                icon="trash-can-outline"
                title="Delete goal"
                isDestructive
                trailing={null}
                onPress={confirmDeletion}
              />
            </RowGroup>
          )}
        </>
      )}
    </QueryScreen>
  );
}

function Contributions({ goal: { type, contributions, winnerIds } }) {
  return (
    <Section title={type === 'headToHead' ? 'Standings' : 'Who put in the reps'}>
      <Card gap={14}>
        {contributions.map((contribution) => (
          <Row key={contribution.playerId} accessible>
            <PlayerAvatar player={contribution} />
            <Column gap={4} fill>
              <Row gap={6}>
                <Text variant="rowTitle" fill>
                  {contribution.playerName}
                </Text>
                {winnerIds.includes(contribution.playerId) && (
                  <Icon name="trophy" size={18} color="accentText" />
                )}
                <Text variant="numberSmall">{formatNumber(contribution.reps)}</Text>
              </Row>
              <ProgressBar fraction={contribution.reps / contributions[0].reps} />
            </Column>
          </Row>
        ))}
      </Card>
    </Section>
  );
}
