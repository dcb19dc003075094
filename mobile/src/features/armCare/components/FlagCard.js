import { StyleSheet } from 'react-native';

import { PlayerAvatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { Stat } from '../../../components/Stat';
import { Text } from '../../../components/Text';
import { formatDateRange, shiftIsoDate } from '../../../utils/dates';
import { formatNumber, pluralizeNoun } from '../../../utils/format';
import { useMembership } from '../../account/AccountContext';
import { useAcknowledgeFlag } from '../queries';
import { DailyThrowBars } from './DailyThrowBars';

/** @param {{ flag: import('../../../api/schema').ArmCareFlag }} props */
export function FlagCard({ flag }) {
  const { isCoach } = useMembership();
  const acknowledgeFlag = useAcknowledgeFlag();
  const windowStart = shiftIsoDate(flag.windowEnd, 1 - flag.dailyThrowReps.length);

  return (
    <Card gap={8} style={styles.card}>
      <ListRow
        leading={<PlayerAvatar player={flag} />}
        title={flag.playerName}
        subtitle={formatDateRange(windowStart, flag.windowEnd)}
        trailing={
          flag.acknowledged ? (
            <Badge title="Coach saw it" icon="check" />
          ) : (
            <Badge title="Arm care" icon="alert-outline" tone="danger" />
          )
        }
      />
      <Row align="flex-end">
        <Column fill>
          <Stat
            value={formatNumber(flag.throwReps)}
            unit={`${pluralizeNoun(flag.throwReps, 'throw')} in 7 days`}
          />
          <Text variant="caption" color="textMuted">
            {explainFlag(flag)}
          </Text>
        </Column>
        <DailyThrowBars dailyReps={flag.dailyThrowReps} color="danger" />
      </Row>
      {isCoach && !flag.acknowledged && (
        <Button title="Acknowledge" variant="secondary" onPress={() => acknowledgeFlag(flag.id)} />
      )}
    </Card>
  );
}

function explainFlag({ reason, throwReps, baselineReps, weeklyThrowLimit }) {
  const usualWeek = formatNumber(Math.round(baselineReps));
  if (reason === 'volume')
    return `Over ${weeklyThrowLimit}. ${baselineReps === null ? 'Building baseline.' : `Usual week: ${usualWeek}.`}`;
  if (baselineReps === 0) return 'Throwing again after time off.';
  return `${formatNumber(Math.ceil((100 * throwReps) / baselineReps) - 100)}% above the usual week of ${usualWeek}.`;
}

const styles = StyleSheet.create({ card: { paddingTop: 6 } });
