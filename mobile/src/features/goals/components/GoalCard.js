import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { PlayerAvatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import { ProgressBar } from '../../../components/ProgressBar';
import { Stat } from '../../../components/Stat';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../theme/ThemeProvider';
import { useToday } from '../../../utils/clock';
import { formatCount, formatNumber, getFirstName } from '../../../utils/format';
import { CATEGORIES } from '../../drills/categories';
import {
  describeGoalKind,
  describeGoalStatus,
  describeGoalTiming,
  getGoalTitle,
} from '../goalText';

const RIVAL_COLORS = ['accent', 'throwing'];

export function GoalCard({ goal }) {
  const navigation = useNavigation();

  return (
    <Card gap={10} onPress={() => navigation.navigate('GoalDetail', { goalId: goal.id })}>
      <GoalSummary goal={goal} />
    </Card>
  );
}

export function GoalSummary({ goal }) {
  const today = useToday();
  const badge = describeGoalStatus(goal);
  const isHeadToHead = goal.type === 'headToHead';
  const paceText = goal.pace && `${formatNumber(goal.pace.requiredDailyReps)} a day to finish`;

  return (
    <>
      <Row gap={6} wrap justify="space-between" align="flex-start">
        <Column gap={2} style={styles.heading}>
          <Text variant="sectionLabel" color="textMuted">
            {describeGoalKind(goal)}
          </Text>
          <Text variant="button">{getGoalTitle(goal)}</Text>
        </Column>
        {badge && <Badge {...badge} />}
      </Row>
      {isHeadToHead ? (
        <Rivals contributions={goal.contributions} />
      ) : (
        <TargetProgress goal={goal} />
      )}
      <Row justify="space-between">
        <Text variant="caption" color="textMuted">
          {isHeadToHead
            ? formatCount(goal.contributions.length, 'player')
            : (paceText ??
              `${Math.floor((100 * goal.progressReps) / goal.targetReps)}% of the target`)}
        </Text>
        <Text variant="caption" color="textMuted">
          {describeGoalTiming(goal, today)}
        </Text>
      </Row>
    </>
  );
}

function TargetProgress({ goal: { progressReps, targetReps, status, category } }) {
  const activeColor = category && category !== 'hitting' ? CATEGORIES[category].color : 'accent';

  return (
    <>
      <Stat value={formatNumber(progressReps)} unit={`of ${formatCount(targetReps, 'rep')}`} />
      <ProgressBar
        fraction={progressReps / targetReps}
        color={status === 'completed' ? 'success' : activeColor}
      />
    </>
  );
}

/** The two leaders of a head-to-head. */
function Rivals({ contributions }) {
  const { colors } = useTheme();
  const rivals = contributions.slice(0, RIVAL_COLORS.length);

  if (rivals.length === 0) return <Text color="textMuted">Nobody has joined.</Text>;
  return (
    <>
      <Row gap={8}>
        {rivals.map((rival, index) => (
          <Row key={rival.playerId} gap={8} fill style={index === 1 && styles.mirrored}>
            <PlayerAvatar player={rival} size={48} ringColor={RIVAL_COLORS[index]} />
            <Column fill>
              <Text
                variant="number"
                align={index === 1 ? 'right' : 'left'}
                maxFontSizeMultiplier={1}
              >
                {formatNumber(rival.reps)}
              </Text>
              <Text
                variant="caption"
                color="textMuted"
                align={index === 1 ? 'right' : 'left'}
                numberOfLines={1}
              >
                {getFirstName(rival.playerName)}
              </Text>
            </Column>
          </Row>
        ))}
      </Row>
      <Row gap={3}>
        {rivals.map((rival, index) => (
          <View
            key={rival.playerId}
            style={[
              styles.share,
              {
                flexGrow: rival.reps || 1,
                backgroundColor: colors[rival.reps > 0 ? RIVAL_COLORS[index] : 'surfaceRaised'],
              },
            ]}
          />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
  mirrored: { flexDirection: 'row-reverse' },
  share: { minWidth: 10, height: 10, borderRadius: 5 },
});
