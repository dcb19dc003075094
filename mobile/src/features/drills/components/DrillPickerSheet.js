import { Column } from '../../../components/Layout';
import { QueryView } from '../../../components/QueryView';
import { Sheet } from '../../../components/Sheet';
import { groupDrillsByCategory, useDrillFilter } from '../drillFilter';
import { useDrillsQuery } from '../queries';
import { DrillFilterControls, NoDrillsFound } from './DrillFilterControls';
import { DrillRow } from './DrillRow';

export function DrillPickerSheet({ isSelectable = () => true, onSelect, onClose }) {
  const query = useDrillsQuery();
  const filter = useDrillFilter();

  function selectDrill(drill) {
    onSelect(drill);
    onClose();
  }

  function renderDrills(drills) {
    const rows = groupDrillsByCategory(
      filter.apply(drills.filter((drill) => !drill.archived && isSelectable(drill))),
    );
    if (rows.length === 0) return <NoDrillsFound filter={filter} />;
    return (
      <Column gap={8}>
        {rows.map(({ id, ...row }) => (
          <DrillRow key={id} {...row} onPress={() => selectDrill(row.drill)} />
        ))}
      </Column>
    );
  }

  return (
    <Sheet title="Choose a drill" isTall onClose={onClose}>
      <DrillFilterControls filter={filter} />
      <QueryView query={query}>{renderDrills}</QueryView>
    </Sheet>
  );
}
