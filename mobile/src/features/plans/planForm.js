import * as yup from 'yup';

import { countDaysBetween, shiftIsoDate } from '../../utils/dates';
import { LIMITS } from '../../utils/limits';
import { createEndDateSchema, nameSchema, repsSchema } from '../../utils/validation';

const DEFAULT_DURATION_DAYS = 28;

const itemSchema = yup.object({
  drillId: yup.string(),
  targetReps: repsSchema,
  weekdays: yup.array().min(1, 'Pick at least one day.'),
});

export const planSchema = yup.object({
  name: nameSchema.required('Give the plan a name.'),
  endDate: createEndDateSchema('startDate'),
  items: yup.array(itemSchema).min(LIMITS.planItemCount.min, 'Add at least one drill.'),
});

/** A copy starts today, and runs as long as the original. */
export function toPlanFormValues({ plan, isCopy, today, players }) {
  const dayOffset = plan
    ? countDaysBetween(plan.startDate, plan.endDate)
    : DEFAULT_DURATION_DAYS - 1;
  const startDate = plan && !isCopy ? plan.startDate : today;
  return {
    name: plan?.name ?? '',
    startDate,
    endDate: shiftIsoDate(startDate, dayOffset),
    playerIds:
      plan?.playerIds.filter((playerId) => !players || players.some(({ id }) => id === playerId)) ??
      [],
    items: plan?.items.map((item) => ({ ...item, targetReps: String(item.targetReps) })) ?? [],
  };
}

export function createPlanItem(drill) {
  return {
    drillId: drill.id,
    drillName: drill.name,
    category: drill.category,
    targetReps: String(drill.defaultReps),
    weekdays: [1, 3, 5],
  };
}

export function listValidPlanItems(items) {
  return items
    .filter((item) => itemSchema.isValidSync(item))
    .map((item) => itemSchema.cast(item, { stripUnknown: true }));
}
