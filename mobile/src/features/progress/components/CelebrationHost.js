import { useEffect, useEffectEvent, useState } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { Seam } from '../../../components/artwork';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useServices } from '../../../services/ServicesContext';
import { useSyncSender } from '../../../sync/SyncProvider';
import { createStyleHook } from '../../../theme/ThemeProvider';
import { radius } from '../../../theme/tokens';
import { joinDetails } from '../../../utils/format';
import { useMembership } from '../../account/AccountContext';
import { describeImprovement, formatMetricValue, METRICS } from '../../sessions/metrics';
import { describeMilestone } from '../milestones';
import { Confetti } from './Confetti';

const VISIBILITY_MS = 3200;

/** Celebrates the bests and milestones that the server finds in a player's own new sessions. */
export function CelebrationHost() {
  const sender = useSyncSender();
  const membershipId = useMembership().id;
  const [achievements, setAchievements] = useState([]);
  const [achievement] = achievements;

  useEffect(
    () =>
      sender.subscribe(({ write, result }) => {
        if (result?.playerId !== membershipId) return;
        setAchievements((waiting) => [...waiting, ...listAchievements(write, result)]);
      }),
    [membershipId, sender],
  );

  return achievement ? (
    <Celebration
      key={achievement.key}
      achievement={achievement}
      onDone={() => setAchievements((waiting) => waiting.slice(1))}
    />
  ) : null;
}

/** Of several milestones in one save, only the highest is shown. */
function listAchievements(write, session) {
  const bests = session.personalBests
    .filter(({ metric }) => metric in write.body)
    .map((best) => ({
      key: write.id + best.metric,
      heading: 'New personal best!',
      icon: 'trophy',
      value: formatMetricValue(best.metric, best.value),
      unit: METRICS[best.metric].unit,
      caption: joinDetails(session.drillName, describeImprovement(best)),
    }));
  const milestones = session.celebratedMilestones.slice(-1).map((kind) => ({
    key: kind,
    heading: 'Milestone!',
    ...describeMilestone(kind),
    caption: 'Your whole team can see it.',
  }));
  return [...bests, ...milestones];
}

function Celebration({ achievement: { heading, icon, value, unit, caption }, onDone }) {
  const styles = useStyles();
  const { haptics } = useServices();
  const onTimeout = useEffectEvent(onDone);
  const scale = useSharedValue(0.7);
  const popStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(withSpring(1, { damping: 50 }));
    haptics.playSuccess();
    AccessibilityInfo.announceForAccessibility(`${heading} ${value} ${unit}`);
    const timeoutId = setTimeout(() => onTimeout(), VISIBILITY_MS);
    return () => clearTimeout(timeoutId);
  }, [haptics, heading, scale, unit, value]);

  return (
    <Pressable
      role="button"
      aria-label="Dismiss celebration"
      onPress={onDone}
      style={[StyleSheet.absoluteFill, styles.backdrop]}
    >
      <Confetti />
      <Animated.View style={[styles.card, popStyle]}>
        <Seam size={80} color="onAccent" opacity={0.16} />
        <Icon name={icon} size={48} color="onAccent" />
        <Text variant="title" color="onAccent" align="center">
          {heading}
        </Text>
        <Row gap={6} align="baseline" justify="center" wrap>
          <Text variant="numberHero" color="onAccent">
            {value}
          </Text>
          <Text variant="lead" color="onAccentMuted">
            {unit}
          </Text>
        </Row>
        <Text color="onAccentMuted" align="center">
          {caption}
        </Text>
      </Animated.View>
    </Pressable>
  );
}

const useStyles = createStyleHook((colors) => ({
  backdrop: {
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.backdrop,
  },
  card: {
    width: 272,
    overflow: 'hidden',
    gap: 4,
    padding: 24,
    alignItems: 'center',
    borderRadius: radius.sheet,
    backgroundColor: colors.accent,
  },
}));
