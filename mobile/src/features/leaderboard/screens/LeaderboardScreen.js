import { useState } from 'react';
import { View } from 'react-native';

import { ChipGroup } from '../../../components/Chip';
import { EmptyState } from '../../../components/EmptyState';
import { TabHeader } from '../../../components/Header';
import { Column } from '../../../components/Layout';
import { QueryList } from '../../../components/QueryList';
import { Screen } from '../../../components/Screen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { createStyleHook } from '../../../theme/ThemeProvider';
import { sizes } from '../../../theme/tokens';
import { toOptions } from '../../../utils/collections';
import { formatDateRange } from '../../../utils/dates';
import { joinDetails } from '../../../utils/format';
import { useMembership } from '../../account/AccountContext';
import { LeaderboardRow } from '../components/LeaderboardRow';
import { Podium } from '../components/Podium';
import { useLeaderboardQuery } from '../queries';
import { splitPodium } from '../splitPodium';

const PERIOD_OPTIONS = toOptions({ week: 'Week', month: 'Month', season: 'Season' });
const METRIC_OPTIONS = toOptions({ reps: 'Reps', sessions: 'Sessions', streak: 'Streak' });
const UNITS = { reps: 'rep', sessions: 'session', streak: 'day' };

export function LeaderboardScreen({ navigation }) {
  const styles = useStyles();
  const { id, isCoach } = useMembership();
  const [period, setPeriod] = useState('week');
  const [metric, setMetric] = useState('reps');
  const query = useLeaderboardQuery(period, metric);
  const { items = [], startDate, endDate, today } = query.data ?? {};
  const { podium, rows } = splitPodium(items);
  const ownEntry = rows.find(({ playerId }) => playerId === id);
  const dateLabel = startDate ? formatDateRange(startDate, endDate) : `This ${period}`;
  const renderRow = ({ item }) => (
    <LeaderboardRow entry={item} unit={UNITS[metric]} today={today} />
  );

  return (
    <Screen
      header={
        <TabHeader
          title="Leaderboard"
          subtitle={joinDetails(
            metric === 'streak' ? 'Current streaks' : dateLabel,
            isCoach && 'coach view',
          )}
        />
      }
    >
      <QueryList
        query={query}
        items={rows}
        gap={8}
        keyExtractor={(entry) => entry.playerId}
        renderItem={renderRow}
        skeletonShapes={['chart', 'row', 'row', 'row']}
        header={
          <Column gap={8}>
            <SegmentedControl options={PERIOD_OPTIONS} value={period} onChange={setPeriod} />
            <ChipGroup options={METRIC_OPTIONS} value={metric} onChange={setMetric} />
            {podium.length > 0 && <Podium entries={podium} unit={UNITS[metric]} />}
          </Column>
        }
        emptyState={
          items.length === 0 && (
            <EmptyState
              icon="podium"
              title="No players yet"
              message="Every player on the roster gets a rank here."
              action={
                isCoach && { title: 'Add players', onPress: () => navigation.navigate('Roster') }
              }
            />
          )
        }
      />
      {ownEntry && <View style={styles.pinnedRow}>{renderRow({ item: ownEntry })}</View>}
    </Screen>
  );
}

const useStyles = createStyleHook((colors) => ({
  pinnedRow: {
    paddingHorizontal: sizes.screenMargin,
    paddingVertical: 8,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
