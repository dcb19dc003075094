export { generateEmail } from '../../harness/team';
export { createTestServices, renderApp } from './renderApp';

/** Provided by BackendEnvironment. */
export const { backend, createTestTeam } = globalThis.harness;
