import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';

import { startBackend } from '../harness/backend.js';
import { createExamples } from '../harness/operations/examples.js';
import { assertDocumentedResponse, OPERATIONS } from '../harness/operations/openapi.js';
import { sendRequest } from '../harness/operations/requests.js';
import { resetRateLimits } from '../harness/rateLimits.js';
import { createSamplePhoto, createSampleVideo } from '../harness/sampleMedia.js';
import { createScope } from '../harness/scope.js';
import { buildServer } from '../harness/server.js';
import { createTeam } from '../harness/team.js';
import { pickItem } from '../seed/random.js';
import { applyMutation, listMutations } from './support/mutations.js';
import { ROUND_COUNT, SEED } from './support/settings.js';

const MUTATIONS_PER_COMBINATION = 3;
const HTTP_OPERATIONS = OPERATIONS.filter(({ responses }) => !responses[101]);
/** The reads that show what a team has stored, and whose examples create nothing. */
const TEAM_READS = HTTP_OPERATIONS.filter(
  ({ method, pathTemplate }) =>
    method === 'GET' && (pathTemplate.startsWith('/players/') || !pathTemplate.includes('{')),
);

/** Values that are accepted alone pass validation together too, and so reach the rules behind it. */
function combineMutations(acceptedMutations) {
  if (acceptedMutations.length < 2) return [];
  return Array.from({ length: ROUND_COUNT }, (_, roundIndex) =>
    Array.from({ length: MUTATIONS_PER_COMBINATION }, (_, mutationIndex) =>
      pickItem(acceptedMutations, SEED, roundIndex, mutationIndex),
    ),
  );
}

describe('generated requests get a documented response and no 5xx', () => {
  const scope = createScope();
  let backend, photo, video;

  before(async () => {
    await buildServer(scope);
    backend = await startBackend(scope);
    photo = await createSamplePhoto(scope);
    video = await createSampleVideo(scope);
  });
  after(scope.close);

  async function createTeamExamples() {
    await resetRateLimits(backend);
    const team = await createTeam(backend);
    return createExamples({ backend, team, player: await team.addPlayer(), photo, video });
  }

  /** Resolves with whether the server accepted the request. */
  async function checkRequest(operation, request) {
    let response = await sendRequest(backend, operation, request);
    if (response.status === 429) {
      await resetRateLimits(backend);
      response = await sendRequest(backend, operation, request);
    }
    assert(response.status < 500, `${response.description}\n${backend.server.getOutput()}`);
    assertDocumentedResponse(operation, response);
    return response.status < 400;
  }

  /** Sends one request for each list of mutations, and resolves with the accepted lists. */
  async function checkMutations(operation, createRequest, mutationLists) {
    const acceptedLists = [];
    let request;
    for (const mutations of mutationLists) {
      request ??= await createRequest();
      if (await checkRequest(operation, mutations.reduce(applyMutation, request))) {
        acceptedLists.push(mutations);
        // An example succeeds only once.
        request = undefined;
      }
    }
    return acceptedLists;
  }

  for (const operation of HTTP_OPERATIONS) {
    test(`${operation.method} ${operation.pathTemplate}`, async () => {
      const examples = await createTeamExamples();
      const createRequest = examples[operation.operationId];
      assert(createRequest, `add an example of ${operation.operationId} to harness/operations/`);
      assert(await checkRequest(operation, await createRequest()), 'the example must be accepted');

      const singleMutations = listMutations(operation).map((mutation) => [mutation]);
      const acceptedLists = await checkMutations(operation, createRequest, singleMutations);
      await checkMutations(operation, createRequest, combineMutations(acceptedLists.flat()));

      if (operation.requestBody) {
        for (const read of TEAM_READS) await checkRequest(read, await examples[read.operationId]());
      }
    });
  }
});
