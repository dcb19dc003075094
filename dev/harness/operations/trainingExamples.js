/** Examples for drills, equipment, sessions, media and progress. */
export function createTrainingExamples({ team, player, drillId, photo, video }) {
  const { admin } = team;
  const equipment = { type: 'bat', label: 'Maple bat' };
  const buildDrill = () => ({
    name: crypto.randomUUID(),
    category: 'hitting',
    metrics: ['exitVeloMph'],
    shared: true,
  });
  const buildSession = () => ({
    id: crypto.randomUUID(),
    drillId,
    reps: 25,
    exitVeloMph: 70,
    performedAt: new Date().toISOString(),
  });
  const buildUpload = (file) => ({ id: crypto.randomUUID(), file });

  const targetPlayer = () => ({ caller: player, params: { id: player.id } });

  async function targetNewDrill(body) {
    const { id } = await admin.api.post('/drills', buildDrill());
    return { caller: admin, params: { id }, body };
  }

  async function targetNewSession(caller, body) {
    const { id } = await player.api.post('/sessions', buildSession());
    return { caller, params: { id }, body };
  }

  async function uploadPhoto() {
    const { id } = await player.api.post('/sessions', buildSession());
    const media = await player.api.uploadMedia(`/sessions/${id}/media`, photo);
    return { id, mediaId: media.id };
  }

  return {
    list_drills: () => ({ caller: player }),
    create_drill: () => ({ caller: admin, body: buildDrill() }),
    update_drill: () => targetNewDrill({ defaultReps: 30 }),
    upload_drill_video: () => targetNewDrill(buildUpload(video)),
    async delete_drill_video() {
      const request = await targetNewDrill();
      await admin.api.uploadMedia(`/drills/${request.params.id}/video`, video);
      return request;
    },

    list_equipment: targetPlayer,
    create_equipment: () => ({ ...targetPlayer(), body: equipment }),
    async update_equipment() {
      const { id } = await player.api.post(`/players/${player.id}/equipment`, equipment);
      return { caller: player, params: { id }, body: { label: 'Ash bat' } };
    },

    create_session: () => ({ caller: player, body: buildSession() }),
    get_session: () => targetNewSession(player),
    update_session: () => targetNewSession(player, { reps: 30 }),
    delete_session: () => targetNewSession(player),
    list_session_feed_items: () => targetNewSession(player),
    add_high_five: () => targetNewSession(admin),
    async remove_high_five() {
      const request = await targetNewSession(admin);
      await admin.api.put(`/sessions/${request.params.id}/high-five`);
      return request;
    },
    export_sessions: () => ({ caller: admin }),

    upload_session_media: () => targetNewSession(player, buildUpload(photo)),
    delete_session_media: async () => ({ caller: player, params: await uploadPhoto() }),
    download_media: async () => ({
      caller: player,
      params: { id: (await uploadPhoto()).mediaId, fileName: 'photo.jpg' },
    }),

    list_feed_items: () => ({ caller: player }),
    get_leaderboard: () => ({ caller: admin, params: { period: 'season' } }),
    get_player_stats: targetPlayer,
    list_player_sessions: targetPlayer,
    list_recent_drills: targetPlayer,
    list_metric_history: () => ({
      caller: player,
      params: { id: player.id, drillId, metric: 'exitVeloMph' },
    }),
  };
}
