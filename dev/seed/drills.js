const TEAM_DRILLS = [
  {
    name: 'Hawks line-drive ladder',
    category: 'hitting',
    description:
      'Hit five line drives each from a low, a middle and a high tee. Start the level again after a pop-up. One rep is one swing.',
    defaultReps: 30,
    metrics: ['exitVeloMph'],
    shared: true,
  },
  {
    name: 'Four-cone footwork',
    category: 'fielding',
    description:
      'Set four cones in a ten-foot square. Shuffle to each one and get into your fielding stance. One rep is one lap.',
    defaultReps: 15,
    metrics: ['repTimeSec'],
    shared: true,
  },
  {
    name: 'Delayed steal reads',
    category: 'baserunning',
    description:
      'Take two hard shuffles as the pitch crosses the plate, and go if nobody covers second. One rep is one read.',
    defaultReps: 10,
    metrics: [],
    shared: false,
  },
];

/** Creates the team's drills, and resolves with every drill by name. */
export async function seedDrills({ coach }) {
  for (const drill of TEAM_DRILLS) await coach.api.post('/drills', drill);
  const { items } = await coach.api.get('/drills');
  return Object.fromEntries(items.map((drill) => [drill.name, drill]));
}
