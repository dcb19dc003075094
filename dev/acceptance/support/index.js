export { generateEmail } from '../../harness/team';
export * from './flows';
export * from './mediaFiles';
export * from './renderApp';
export * from './user';

/** Provided by BackendEnvironment. */
export const { backend, createTestTeam } = globalThis.harness;
