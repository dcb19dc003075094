import { Button } from '../../../components/Button';
import { BackHeader } from '../../../components/Header';
import { QueryList } from '../../../components/QueryList';
import { Screen, ScreenFooter } from '../../../components/Screen';
import { formatCount } from '../../../utils/format';
import { useMembership } from '../../account/AccountContext';
import { DrillFilterControls, NoDrillsFound } from '../components/DrillFilterControls';
import { DrillRow } from '../components/DrillRow';
import { groupDrillsByCategory, toDrillRows, useDrillFilter } from '../drillFilter';
import { useDrillsQuery } from '../queries';

export function DrillCatalogScreen({ navigation }) {
  const { isCoach } = useMembership();
  const query = useDrillsQuery();
  const filter = useDrillFilter();
  const drills = filter.apply(query.data ?? []);
  const currentDrills = drills.filter((drill) => !drill.archived);
  const rows = [
    ...groupDrillsByCategory(currentDrills),
    ...toDrillRows(
      'Archived',
      drills.filter((drill) => isCoach && drill.archived),
    ),
  ];

  return (
    <Screen
      header={
        <BackHeader
          title="Drill catalog"
          subtitle={query.data && formatCount(currentDrills.length, 'drill')}
        />
      }
    >
      <QueryList
        query={query}
        items={rows}
        gap={8}
        header={<DrillFilterControls filter={filter} />}
        emptyState={<NoDrillsFound filter={filter} />}
        renderItem={({ item: { id, ...row } }) => (
          <DrillRow {...row} onPress={() => navigation.navigate('DrillDetail', { drillId: id })} />
        )}
      />
      {isCoach && (
        <ScreenFooter>
          <Button title="New drill" icon="plus" onPress={() => navigation.navigate('DrillForm')} />
        </ScreenFooter>
      )}
    </Screen>
  );
}
