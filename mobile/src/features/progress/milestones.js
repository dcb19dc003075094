import { formatNumber } from '../../utils/format';

/** `kind` is a name such as `reps_1000` or `streak_30`. */
export function describeMilestone(kind) {
  const [measure, target] = kind.split('_');
  const value = formatNumber(Number(target));
  return measure === 'streak'
    ? { icon: 'fire', value, unit: 'days in a row', title: `${value}-day streak` }
    : { icon: 'medal', value, unit: 'total reps', title: `${value} reps` };
}
