import * as yup from 'yup';

import { repsSchema } from '../../utils/validation';
import { listRecordedMetrics } from '../sessions/metrics';
import { metricSchemas, sessionSchema, toSessionFormValues } from '../sessions/sessionForm';

/** `entries` holds a group's exceptions by player id: other reps, and a value of `groupMetric`. */
export const logSchema = sessionSchema.shape({
  playerIds: yup
    .array()
    .min(1, 'Choose who did this drill.')
    .test(
      'personal-details',
      'The results or media in Add details go with one player. Clear them, or choose one.',
      (ids, { parent }) =>
        ids.length < 2 || parent.files.length + listRecordedMetrics(parent).length === 0,
    ),
  groupMetric: yup.string().nullable(),
  entries: yup.object().when(['playerIds', 'groupMetric'], ([playerIds, groupMetric], schema) => {
    const entrySchema = yup.object({
      reps: repsSchema.notRequired(),
      ...(groupMetric && { metricValue: metricSchemas[groupMetric] }),
    });
    return playerIds.length < 2
      ? schema
      : schema.shape(Object.fromEntries(playerIds.map((id) => [id, entrySchema])));
  }),
});

export function createLogFormValues(playerIds) {
  return { ...toSessionFormValues({}), playerIds, files: [], groupMetric: null, entries: {} };
}

/** Returns each chosen player with the values of their session. */
export function listPlayerEntries(players, values) {
  const chosenPlayers = players.filter(({ id }) => values.playerIds.includes(id));
  if (values.playerIds.length === 1) return chosenPlayers.map((player) => ({ player, values }));

  return chosenPlayers.map((player) => {
    const entry = values.entries[player.id] ?? {};
    return {
      player,
      values: {
        reps: entry.reps ?? values.reps,
        notes: values.notes,
        performedAt: values.performedAt,
        ...(values.groupMetric && { [values.groupMetric]: entry.metricValue }),
      },
    };
  });
}
