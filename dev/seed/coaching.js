import { CONTACT_TIME_SEC, LOAD_TIME_SEC } from './media/scenes.js';

export async function seedFeedback({ members, sessions, swingVideo }) {
  const addFeedback = (author, session, feedback) =>
    author.api.post(`/sessions/${session.id}/feedback`, feedback);

  await addFeedback(members.coach, sessions.jordanLongToss, {
    body: 'That’s a big week for your arm. No throwing tomorrow, just bands.',
  });
  await addFeedback(members.coach, sessions.mateoTee, {
    body: 'Good load here. Your hands stay back while your front foot gets down.',
    mediaId: swingVideo.id,
    positionSec: LOAD_TIME_SEC,
  });
  await addFeedback(members.admin, sessions.mateoTee, {
    body: 'Firm front leg and your head is still at contact. That’s where the extra speed came from.',
    mediaId: swingVideo.id,
    positionSec: CONTACT_TIME_SEC,
  });
}

export async function seedReport({ members, sessions }) {
  await members.jordanParent.api.put(`/sessions/${sessions.andrePushUps.id}/report`, {
    reason: 'The note makes fun of a teammate.',
  });
}

export async function acknowledgeFlags({ coach, player }) {
  const { flags } = await coach.api.get(`/players/${player.id}/arm-care`);
  for (const flag of flags) await coach.api.put(`/arm-care-flags/${flag.id}/acknowledgement`);
}
