import { useState } from 'react';

import { Button, IconButton } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { BackHeader } from '../../../components/Header';
import { Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { QueryScreen } from '../../../components/QueryScreen';
import { Section } from '../../../components/Section';
import { EquipmentSheet } from '../components/EquipmentSheet';
import { EQUIPMENT_TYPES, useEquipmentQuery, useUpdateEquipment } from '../queries';

export function EquipmentScreen({ route }) {
  const { playerId } = route.params;
  const query = useEquipmentQuery(playerId);
  const [sheetProps, setSheetProps] = useState(null);
  const renameItem = (item) => setSheetProps({ item });

  return (
    <QueryScreen
      query={query}
      header={<BackHeader title="Equipment" />}
      footer={<Button title="Add equipment" icon="plus" onPress={() => setSheetProps({})} />}
    >
      {(items) => (
        <>
          {items.length === 0 && (
            <EmptyState
              icon="baseball-bat"
              title="No equipment yet"
              message="Add a bat or glove, then pick it when you log."
            />
          )}
          <EquipmentGroup
            title="In use"
            items={items.filter((item) => !item.archived)}
            onRename={renameItem}
          />
          <EquipmentGroup
            title="Archived"
            items={items.filter((item) => item.archived)}
            onRename={renameItem}
          />
          {sheetProps && (
            <EquipmentSheet
              playerId={playerId}
              {...sheetProps}
              onClose={() => setSheetProps(null)}
            />
          )}
        </>
      )}
    </QueryScreen>
  );
}

function EquipmentGroup({ title, items, onRename }) {
  if (items.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup>
        {items.map((item) => (
          <EquipmentRow key={item.id} item={item} onRename={onRename} />
        ))}
      </RowGroup>
    </Section>
  );
}

function EquipmentRow({ item, onRename }) {
  const updateEquipment = useUpdateEquipment();
  const type = EQUIPMENT_TYPES.find(({ value }) => value === item.type);
  const actions = (
    <Row gap={8}>
      <IconButton
        icon="pencil-outline"
        label={`Rename ${item.label}`}
        onPress={() => onRename(item)}
      />
      <IconButton
        icon={item.archived ? 'restore' : 'archive-outline'}
        label={`${item.archived ? 'Restore' : 'Archive'} ${item.label}`}
        onPress={() => updateEquipment(item.id, { archived: !item.archived })}
      />
    </Row>
  );

  return <ListRow icon={type.icon} title={item.label} subtitle={type.label} trailing={actions} />;
}
