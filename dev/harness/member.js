import { createApiClient } from './apiClient.js';

/** Returns a membership's fields together with a client that acts as that membership. */
export function createMember({ apiBaseUrl, membership, email, token }) {
  const api = createApiClient({ apiBaseUrl, token, membershipId: membership.id });

  async function findDrill(name) {
    const { items } = await api.get('/drills');
    const drill = items.find((item) => item.name === name);
    if (!drill) throw new Error(`no drill named "${name}" is visible to ${membership.displayName}`);
    return drill;
  }

  /** Takes `drillName` and any field of `POST /sessions`. */
  async function logSession({ drillName = 'Tee work', ...fields } = {}) {
    const drill = await findDrill(drillName);
    return api.post('/sessions', {
      id: crypto.randomUUID(),
      drillId: drill.id,
      reps: 25,
      performedAt: new Date(),
      ...fields,
    });
  }

  return { ...membership, email, token, api, findDrill, logSession };
}
