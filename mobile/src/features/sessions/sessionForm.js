import { subHours } from 'date-fns';
import * as yup from 'yup';

import { describeError } from '../../api/errorMessages';
import { LIMITS, MAX_SESSION_AGE_DAYS } from '../../utils/limits';
import {
  createMeasurementSchema,
  notesSchema,
  repsSchema,
  toNumberText,
} from '../../utils/validation';
import { mapMetrics, METRICS } from './metrics';

export const metricSchemas = mapMetrics((metric) =>
  createMeasurementSchema(LIMITS[metric], METRICS[metric].unit),
);

/** `performedAt` is null until the user picks a time. */
export const sessionSchema = yup.object({
  reps: repsSchema,
  ...metricSchemas,
  notes: notesSchema,
  performedAt: yup
    .date()
    .nullable()
    .test(
      'not-future',
      'Pick a time that has already passed.',
      (date) => !date || date <= new Date(),
    )
    .test(
      'recent',
      describeError({ code: 'session_too_old' }),
      (date) => !date || date >= getEarliestSessionTime(new Date()),
    ),
});

export function getEarliestSessionTime(now) {
  return subHours(now, MAX_SESSION_AGE_DAYS * 24);
}

export function toSessionFormValues(session) {
  return {
    reps: toNumberText(session.reps),
    ...mapMetrics((metric) => toNumberText(session[metric])),
    equipment: session.equipmentId
      ? { id: session.equipmentId, label: session.equipmentLabel }
      : null,
    notes: session.notes ?? '',
    performedAt: null,
  };
}

/** Returns the `body` and `labels` of a write, from validated form values. */
export function toSessionFields(drill, values) {
  return {
    body: {
      drillId: drill.id,
      reps: values.reps,
      ...mapMetrics((metric) => values[metric] ?? null),
      equipmentId: values.equipment?.id ?? null,
      notes: values.notes || null,
      ...(values.performedAt && { performedAt: values.performedAt.toISOString() }),
    },
    labels: {
      drillName: drill.name,
      category: drill.category,
      equipmentLabel: values.equipment?.label ?? null,
    },
  };
}
