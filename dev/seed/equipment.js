const EQUIPMENT = [
  { playerKey: 'mateo', type: 'bat', label: '32" maple', category: 'hitting' },
  { playerKey: 'mateo', type: 'bat', label: 'Game bat' },
  { playerKey: 'mateo', type: 'glove', label: '11.5" infield glove', category: 'fielding' },
  { playerKey: 'jordan', type: 'glove', label: '12" closed web', category: 'pitching' },
  { playerKey: 'eli', type: 'glove', label: 'Flat training glove', category: 'fielding' },
  { playerKey: 'sam', type: 'bat', label: '31" alloy', category: 'hitting' },
  { playerKey: 'luis', type: 'other', label: 'Green band', category: 'arm-care' },
];

/** Resolves with the items. A player uses an item in every session of its `category`. */
export async function seedEquipment(members) {
  const items = [];
  for (const { playerKey, category, ...fields } of EQUIPMENT) {
    const player = members[playerKey];
    const { id } = await player.api.post(`/players/${player.id}/equipment`, fields);
    items.push({ id, playerKey, category });
  }
  return items;
}

export function findEquipmentId({ equipment, drills }, { playerKey, drillName }) {
  const { category } = drills[drillName];
  return equipment.find((item) => item.playerKey === playerKey && item.category === category)?.id;
}
