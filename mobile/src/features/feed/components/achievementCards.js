import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Seam } from '../../../components/artwork';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStyleHook } from '../../../theme/ThemeProvider';
import { useNow } from '../../../utils/clock';
import { formatTimeAgo } from '../../../utils/dates';
import { joinDetails } from '../../../utils/format';
import { useMembership } from '../../account/AccountContext';
import { HighFiveButton } from '../../highFives/components/HighFiveButton';
import { describeMilestone } from '../../progress/milestones';
import { describeImprovement, formatMetricValue, METRICS } from '../../sessions/metrics';

export function PersonalBestCard({ session, best }) {
  const styles = useStyles();
  const metric = METRICS[best.metric];

  return (
    <Card style={styles.bestCard}>
      <Seam size={120} color="onAccent" opacity={0.16} />
      <AchievementContent
        session={session}
        icon="trophy"
        label="Personal best"
        value={formatMetricValue(best.metric, best.value)}
        unit={metric.unit}
        note={describeImprovement(best)}
        isOnAccent
      />
    </Card>
  );
}

export function MilestoneCard({ session, milestone }) {
  const styles = useStyles();
  const { icon, value, unit } = describeMilestone(milestone.kind);

  return (
    <Card style={styles.milestoneCard}>
      <Seam size={120} color="accentText" opacity={0.25} />
      <AchievementContent
        session={session}
        icon={icon}
        label="Milestone"
        value={value}
        unit={unit}
      />
    </Card>
  );
}

function AchievementContent({ session, icon, label, value, unit, note, isOnAccent }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const now = useNow();
  const { canViewPlayer } = useMembership();
  const [color, mutedColor, labelColor] = isOnAccent
    ? ['onAccent', 'onAccentMuted', 'onAccent']
    : ['text', 'textMuted', 'accentText'];
  const content = (
    <>
      <Row gap={6}>
        <Icon name={icon} size={16} color={labelColor} />
        <Text variant="sectionLabel" color={labelColor}>
          {label}
        </Text>
      </Row>
      <Row gap={8} rowGap={0} align="baseline" wrap style={styles.valueRow}>
        <Text variant="numberLarge" color={color}>
          {value}
        </Text>
        <Text color={mutedColor}>{unit}</Text>
        {note && (
          <Text variant="chip" color={color}>
            {note}
          </Text>
        )}
      </Row>
      <View style={styles.byline}>
        <Text variant="rowTitle" color={color}>
          {session.playerName}
        </Text>
        <Text variant="caption" color={mutedColor}>
          {joinDetails(session.drillName, formatTimeAgo(session.performedAt, now))}
        </Text>
      </View>
    </>
  );

  return (
    <View>
      {canViewPlayer(session.playerId) ? (
        <Touchable
          label={`${label}, ${session.playerName}, ${value} ${unit}, ${session.drillName}`}
          onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}
        >
          {content}
        </Touchable>
      ) : (
        content
      )}
      <View style={styles.highFive}>
        <HighFiveButton session={session} isOnAccent={isOnAccent} />
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  bestCard: { overflow: 'hidden', borderColor: colors.accent, backgroundColor: colors.accent },
  milestoneCard: { overflow: 'hidden', backgroundColor: colors.accentSoft },
  valueRow: { marginTop: 4 },
  byline: { paddingRight: 76 },
  highFive: { position: 'absolute', right: 0, bottom: -4 },
}));
