import * as yup from 'yup';

import { shiftIsoDate } from '../../utils/dates';
import { LIMITS } from '../../utils/limits';
import {
  createCountSchema,
  createEndDateSchema,
  nameSchema,
  toNumberText,
} from '../../utils/validation';

const DEFAULT_DURATION_DAYS = 14;

export const goalSchema = yup.object({
  title: nameSchema,
  targetReps: yup
    .mixed()
    .when('type', ([type], schema) =>
      type === 'headToHead' ? schema.strip() : createCountSchema(LIMITS.goalReps, 'reps'),
    ),
  category: yup
    .string()
    .nullable()
    .when('type', { is: 'category', then: (schema) => schema.required('Pick a category.') }),
  participantIds: yup.array().when(['type', 'scope', 'isOpen'], ([type, scope, isOpen], schema) => {
    if (type === 'headToHead')
      return isOpen ? schema : schema.min(2, 'Pick at least two players, or let players join.');
    return scope === 'player' ? schema.length(1, 'Pick one player.') : schema;
  }),
  endDate: createEndDateSchema('startDate'),
});

export function toGoalFormValues(goal = {}, today) {
  return {
    title: goal.title ?? '',
    type: goal.type ?? 'reps',
    scope: goal.scope ?? 'team',
    targetReps: toNumberText(goal.targetReps),
    category: goal.category ?? null,
    participantIds: goal.participantIds ?? [],
    isOpen: goal.isOpen ?? false,
    startDate: goal.startDate ?? today,
    endDate: goal.endDate ?? shiftIsoDate(today, DEFAULT_DURATION_DAYS - 1),
  };
}
