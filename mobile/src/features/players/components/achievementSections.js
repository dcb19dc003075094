import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';

import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { ProgressBar } from '../../../components/ProgressBar';
import { Section } from '../../../components/Section';
import { Stat } from '../../../components/Stat';
import { Text } from '../../../components/Text';
import { sizes } from '../../../theme/tokens';
import { formatNumber } from '../../../utils/format';
import { describeMilestone } from '../../progress/milestones';
import { formatMetric, formatMetricValue, METRICS } from '../../sessions/metrics';

export function PersonalBestSection({ stats: { playerId, personalBests } }) {
  const navigation = useNavigation();

  return (
    <Section title="Personal bests">
      {personalBests.length === 0 && (
        <Notice
          icon="trophy-outline"
          message="Bests appear once a session has a speed, distance or time."
        />
      )}
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.scrollerContent}
      >
        {personalBests.map((best) => (
          <Card
            key={best.drillId + best.metric}
            gap={0}
            label={`${best.drillName}, ${METRICS[best.metric].label}, ${formatMetric(best.metric, best.value)}`}
            onPress={() => navigation.navigate('MetricHistory', { playerId, best })}
            style={styles.best}
          >
            <Stat
              value={formatMetricValue(best.metric, best.value)}
              unit={METRICS[best.metric].unit}
              label={best.drillName}
            />
          </Card>
        ))}
      </ScrollView>
    </Section>
  );
}

export function MilestoneSection({ stats: { milestones, upcomingMilestones } }) {
  return (
    <Section title="Milestones">
      <Card gap={16}>
        {milestones.length > 0 && (
          <Row gap={6} wrap>
            {milestones.map(({ kind }) => (
              <Badge key={kind} {...describeMilestone(kind)} tone="accent" />
            ))}
          </Row>
        )}
        {upcomingMilestones.map(({ kind, progress, target }) => (
          <Column key={kind} gap={8}>
            <Row gap={6}>
              <Icon name="lock-outline" size={16} color="textMuted" />
              <Text variant="chip" fill>
                {describeMilestone(kind).title}
              </Text>
              <Text variant="caption" color="textMuted">
                {formatNumber(target - progress)} to go
              </Text>
            </Row>
            <ProgressBar fraction={progress / target} />
          </Column>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -sizes.screenMargin },
  scrollerContent: { gap: 8, paddingHorizontal: sizes.screenMargin },
  best: { minWidth: 132, maxWidth: 180, paddingHorizontal: 14, paddingVertical: 12 },
});
