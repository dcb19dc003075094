import { useState } from 'react';

import { Chip, ChipRow } from '../../../components/Chip';
import { Column } from '../../../components/Layout';
import { SectionHeader } from '../../../components/Section';
import { useEquipmentQuery } from '../queries';
import { EquipmentSheet } from './EquipmentSheet';

/** `value` is `{ id, label }` or null. */
export function EquipmentPicker({ playerId, value, onChange }) {
  const { data: items = [] } = useEquipmentQuery(playerId);
  const [isAdding, setIsAdding] = useState(false);
  const visibleItems = items.filter((item) => !item.archived || item.id === value?.id);

  return (
    <Column gap={4}>
      <SectionHeader title="Equipment" />
      <ChipRow>
        {visibleItems.map((item) => (
          <Chip
            key={item.id}
            title={item.label}
            isSelected={item.id === value?.id}
            onPress={() => onChange(item.id === value?.id ? null : item)}
          />
        ))}
        <Chip title="Add" label="Add equipment" icon="plus" onPress={() => setIsAdding(true)} />
      </ChipRow>
      {isAdding && (
        <EquipmentSheet playerId={playerId} onSaved={onChange} onClose={() => setIsAdding(false)} />
      )}
    </Column>
  );
}
