/** `color` names a theme color. */
export const CATEGORIES = {
  hitting: { label: 'Hitting', icon: 'baseball-bat', color: 'hitting' },
  throwing: { label: 'Throwing', icon: 'baseball', color: 'throwing' },
  fielding: { label: 'Fielding', icon: 'baseball-diamond', color: 'fielding' },
  pitching: { label: 'Pitching', icon: 'bullseye', color: 'pitching' },
  baserunning: { label: 'Baserunning', icon: 'run-fast', color: 'baserunning' },
  conditioning: { label: 'Conditioning', icon: 'dumbbell', color: 'conditioning' },
  'arm-care': { label: 'Arm care', icon: 'arm-flex', color: 'armCare' },
};

export const CATEGORY_OPTIONS = Object.entries(CATEGORIES).map(([value, { label }]) => ({
  value,
  label,
}));

/** The drill of a session or a plan item, as far as that response describes it. */
export function toDrillSummary({ drillId, drillName, category }) {
  return { id: drillId, name: drillName, category };
}
