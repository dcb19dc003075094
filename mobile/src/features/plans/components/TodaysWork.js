import { StyleSheet } from 'react-native';

import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { sumRepsOnDate, useUnsentSessions } from '../../../sync/useUnsentSessions';
import { useToday } from '../../../utils/clock';
import { formatCount } from '../../../utils/format';
import { useMembership } from '../../account/AccountContext';
import { ThrowingNotice } from '../../armCare/components/ThrowingNotice';
import { toDrillSummary } from '../../drills/categories';
import { CategoryTile } from '../../drills/components/CategoryTile';
import { useLogSessions } from '../../log/useLogSessions';
import { useAssignedWorkQuery } from '../queries';

export function TodaysWork() {
  const today = useToday();
  const { data: days } = useAssignedWorkQuery(useMembership().id);
  const unsentSessions = useUnsentSessions();
  const items = (days?.find(({ date }) => date === today)?.items ?? []).map((item) => {
    const loggedReps =
      item.loggedReps +
      sumRepsOnDate(
        unsentSessions.filter(({ drillId }) => drillId === item.drillId),
        today,
      );
    return { ...item, loggedReps, remainingReps: Math.max(item.targetReps - loggedReps, 0) };
  });

  if (items.length === 0) return null;
  return (
    <Section
      title={`Today’s work · ${items.filter((item) => item.remainingReps === 0).length} of ${items.length}`}
    >
      <RowGroup>
        {items.map((item) => (
          <WorkRow key={item.id} item={item} />
        ))}
      </RowGroup>
    </Section>
  );
}

function WorkRow({ item }) {
  const player = useMembership();
  const logSessions = useLogSessions();
  const { drillName, category, targetReps, loggedReps, remainingReps } = item;
  const target = formatCount(targetReps, 'rep');
  const logRemainingReps = () =>
    logSessions(toDrillSummary(item), [{ player, values: { reps: remainingReps } }]);

  return (
    <>
      <ListRow
        leading={<CategoryTile category={category} />}
        title={drillName}
        subtitle={loggedReps > 0 ? `${loggedReps} of ${target}` : target}
        trailing={
          remainingReps === 0 ? (
            <Badge title="Done" icon="check" tone="success" />
          ) : (
            <Button
              title={`Log ${remainingReps}`}
              label={`Log ${formatCount(remainingReps, 'rep')} of ${drillName}`}
              variant="soft"
              isCompact
              onPress={logRemainingReps}
            />
          )
        }
      />
      {remainingReps > 0 && (
        <ThrowingNotice
          category={category}
          playerIds={[player.id]}
          getReps={() => remainingReps}
          isWarningOnly
          style={styles.warning}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ warning: { marginBottom: 12 } });
