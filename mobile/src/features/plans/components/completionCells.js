import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../theme/ThemeProvider';
import { useToday } from '../../../utils/clock';
import { listWeekDates, WEEKDAY_NAMES } from '../../../utils/dates';
import { useAssignedWorkQuery } from '../queries';

const CELL_STATES = {
  done: { label: 'Done', icon: 'check-bold', color: 'onAccent', background: 'accent' },
  partial: {
    label: 'Started',
    icon: 'circle-half-full',
    color: 'accentText',
    background: 'accentSoft',
  },
  missed: { label: 'Missed', icon: 'minus', color: 'textMuted', background: 'surfaceRaised' },
  due: { label: 'To do', icon: 'circle-outline', color: 'textMuted', background: 'surfaceRaised' },
};
const DAY_OFF = {
  label: 'No work',
  icon: 'circle-small',
  color: 'textMuted',
  background: 'surface',
};

function getCellState({ date, items }, today) {
  if (items.length === 0) return DAY_OFF;
  if (items.every((item) => item.isComplete)) return CELL_STATES.done;
  if (items.some((item) => item.loggedReps > 0)) return CELL_STATES.partial;
  return date < today ? CELL_STATES.missed : CELL_STATES.due;
}

export function describeCompletion(days, today) {
  return days
    .map((day, index) => `${WEEKDAY_NAMES[index]} ${getCellState(day, today).label.toLowerCase()}`)
    .join(', ');
}

/** `days` is one week, from Monday. */
export function CompletionCells({ days, today }) {
  return (
    <Row
      gap={3}
      accessible
      role="img"
      aria-label={describeCompletion(days, today)}
      style={styles.week}
    >
      {days.map((day) => (
        <Cell key={day.date} state={getCellState(day, today)} style={styles.day} />
      ))}
    </Row>
  );
}

export function WeekdayLabels({ weekStart, today }) {
  return (
    <Row gap={3} aria-hidden style={styles.week}>
      {listWeekDates(weekStart).map((date, index) => (
        <Text
          key={date}
          variant="badge"
          color={date === today ? 'accentText' : 'textMuted'}
          align="center"
          maxFontSizeMultiplier={1.3}
          fill
        >
          {WEEKDAY_NAMES[index][0]}
        </Text>
      ))}
    </Row>
  );
}

export function CompletionLegend() {
  return (
    <Row wrap justify="center">
      {Object.values(CELL_STATES).map((state) => (
        <Row key={state.label} gap={5}>
          <Cell state={state} style={styles.sample} />
          <Text variant="caption" color="textMuted">
            {state.label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

/** A player's row for this week, over all plans. */
export function AssignedWeek({ playerId }) {
  const today = useToday();
  const days = useAssignedWorkQuery(playerId).data?.slice(0, WEEKDAY_NAMES.length);

  if (!days?.some((day) => day.items.length > 0)) return null;
  return (
    <Row>
      <Text variant="caption" color="textMuted" fill>
        Assigned work
      </Text>
      <CompletionCells days={days} today={today} />
    </Row>
  );
}

function Cell({ state, style }) {
  const { colors } = useTheme();

  return (
    <View style={[styles.cell, { backgroundColor: colors[state.background] }, style]}>
      <Icon name={state.icon} size={14} color={state.color} />
    </View>
  );
}

const styles = StyleSheet.create({
  week: { width: '68%' },
  cell: { aspectRatio: 1, borderRadius: 7, alignItems: 'center', justifyContent: 'center' },
  day: { flex: 1 },
  sample: { width: 20 },
});
