import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../theme/ThemeProvider';
import { radius } from '../../../theme/tokens';
import { listWeekDates, WEEKDAY_NAMES } from '../../../utils/dates';
import { formatCount } from '../../../utils/format';
import { usePlayerStatsQuery } from '../queries';

export function OwnStreakCard({ playerId }) {
  const navigation = useNavigation();
  const { data: stats } = usePlayerStatsQuery(playerId);

  if (!stats) return null;
  return (
    <Card
      label={`${stats.currentStreak} day streak, open my progress`}
      onPress={() => navigation.navigate('PlayerProfile', { playerId })}
      style={styles.card}
    >
      <StreakStrip stats={stats} />
    </Card>
  );
}

/** The current streak, and this week's active days. */
export function StreakStrip({ stats: { currentStreak, activeDays, today } }) {
  const { colors } = useTheme();
  const days = listWeekDates(today).map((date, index) => ({
    name: WEEKDAY_NAMES[index],
    isToday: date === today,
    isActive: activeDays.some((day) => day.date === date),
  }));

  return (
    <Row wrap>
      <Row gap={6}>
        <Icon name="fire" size={32} color={currentStreak > 0 ? 'warning' : 'textMuted'} />
        <View>
          <Text variant="number">{currentStreak}</Text>
          <Text variant="caption" color="textMuted" style={styles.caption}>
            day streak
          </Text>
        </View>
      </Row>
      <Row
        gap={4}
        justify="flex-end"
        accessible
        role="img"
        aria-label={`Trained on ${formatCount(days.filter((day) => day.isActive).length, 'day')} this week`}
        style={styles.week}
      >
        {days.map(({ name, isToday, isActive }) => (
          <View
            key={name}
            style={[
              styles.day,
              {
                backgroundColor: isActive ? colors.accent : colors.surfaceRaised,
                borderColor: isToday ? colors.accent : 'transparent',
              },
            ]}
          >
            <Text
              variant="badge"
              color={isActive ? 'onAccent' : 'textMuted'}
              maxFontSizeMultiplier={1}
            >
              {name[0]}
            </Text>
          </View>
        ))}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 10, paddingLeft: 12 },
  caption: { marginTop: -4 },
  week: { flexGrow: 1, flexBasis: 140 },
  day: {
    flex: 1,
    maxWidth: 28,
    aspectRatio: 1,
    borderRadius: radius.round,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
