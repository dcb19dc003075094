import { createAccountExamples } from './accountExamples.js';
import { createCoachingExamples } from './coachingExamples.js';
import { createRosterExamples } from './rosterExamples.js';
import { createTrainingExamples } from './trainingExamples.js';

/**
 * Resolves with a function for each HTTP operation, by `operationId`. Each call creates what the
 * operation acts on, and resolves with a request that succeeds once.
 *
 * @param {{ backend: object, team: object, player: object, photo: Buffer, video: Buffer }} fixture
 */
export async function createExamples(fixture) {
  const drill = await fixture.player.findDrill('Tee work');
  const context = { ...fixture, drillId: drill.id };
  return {
    ...createAccountExamples(context),
    ...createCoachingExamples(context),
    ...createRosterExamples(context),
    ...createTrainingExamples(context),
  };
}
