import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { FieldButton } from '../../../components/form/TextField';
import { Icon } from '../../../components/Icon';
import { QueryList } from '../../../components/QueryList';
import { joinDetails } from '../../../utils/format';
import { useMembership } from '../../account/AccountContext';
import { DrillFilterControls, NoDrillsFound } from '../../drills/components/DrillFilterControls';
import { DrillRow } from '../../drills/components/DrillRow';
import { groupDrillsByCategory, toDrillRows } from '../../drills/drillFilter';
import { useDrillsQuery } from '../../drills/queries';
import { TodaysWork } from '../../plans/components/TodaysWork';
import { useDrillBests, useRecentDrills } from '../../players/queries';
import { formatMetric } from '../../sessions/metrics';
import { useRowKeptVisible } from '../useRowKeptVisible';

const MAX_RECENT_DRILL_COUNT = 5;

/** Today's work, then the player's recent drills, then the catalog by category. */
export function LogDrillList({
  listRef,
  filter,
  playerId,
  selectedDrillId,
  onSelect,
  onSearchFocus,
}) {
  const { isPlayer } = useMembership();
  const query = useDrillsQuery();
  const recentSessions = useRecentDrills(playerId);
  const bests = useDrillBests(playerId);
  const selectDrill = useLatestCallback(onSelect);
  const { rowRef, listProps } = useRowKeptVisible(listRef);

  const drills = filter.apply(query.data?.filter((drill) => !drill.archived) ?? []);
  const recentDrills = recentSessions
    .flatMap(({ drillId }) => drills.find(({ id }) => id === drillId) ?? [])
    .slice(0, MAX_RECENT_DRILL_COUNT);
  const rows = [
    ...toDrillRows('Recent', recentDrills),
    ...groupDrillsByCategory(drills.filter((drill) => !recentDrills.includes(drill))),
  ];

  function describeHistory(drill) {
    const lastSession = recentSessions.find(({ drillId }) => drillId === drill.id);
    const drillBests = bests.filter(({ drillId }) => drillId === drill.id);
    const best = drillBests.find(({ metric }) => metric === drill.metrics[0]) ?? drillBests[0];
    return (
      lastSession &&
      joinDetails(
        `Last time ${lastSession.reps}`,
        best && `best ${formatMetric(best.metric, best.value)}`,
      )
    );
  }

  return (
    <QueryList
      {...listProps}
      query={query}
      items={rows}
      gap={8}
      style={styles.list}
      offlineMessage="Keep logging. It syncs when you reconnect."
      header={
        <>
          {isPlayer && !filter.isActive && <TodaysWork />}
          <DrillFilterControls filter={filter} onSearchFocus={onSearchFocus} />
        </>
      }
      emptyState={<NoDrillsFound filter={filter} />}
      renderItem={({ item: { sectionTitle, drill } }) => (
        <SelectableDrillRow
          ref={drill.id === selectedDrillId ? rowRef : undefined}
          sectionTitle={sectionTitle}
          drill={drill}
          subtitle={describeHistory(drill)}
          isSelected={drill.id === selectedDrillId}
          onSelect={selectDrill}
        />
      )}
    />
  );
}

const SelectableDrillRow = memo(function SelectableDrillRow({
  drill,
  isSelected,
  onSelect,
  ...rowProps
}) {
  const navigation = useNavigation();
  const accessory = isSelected ? (
    <Icon name="check-circle" size={24} color="accentText" />
  ) : (
    <FieldButton
      icon="information-outline"
      label={`About ${drill.name}`}
      onPress={() => navigation.navigate('DrillDetail', { drillId: drill.id })}
    />
  );

  return (
    <DrillRow
      drill={drill}
      isSelected={isSelected}
      accessory={accessory}
      onPress={() => onSelect(drill)}
      {...rowProps}
    />
  );
});

const styles = StyleSheet.create({ list: { flexBasis: 0 } });
