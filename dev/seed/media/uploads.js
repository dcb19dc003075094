import { renderPhoto, renderVideo } from './rendering.js';
import { drawBallScene, drawLongTossScene, drawSwingScene, LOAD_TIME_SEC } from './scenes.js';

/** Draws the demo's photos and videos, and uploads them through the API. */
export async function seedMedia(scope, { members, drills, sessions }) {
  const [swingBytes, longTossBytes] = await Promise.all([
    renderVideo(scope, (context, timeSec) =>
      drawSwingScene(context, { timeSec, lighting: 'sunset', jerseyNumber: 7 }),
    ),
    renderVideo(scope, (context, timeSec) =>
      drawLongTossScene(context, { timeSec, lighting: 'day', jerseyNumber: 22 }),
    ),
  ]);
  const ballBytes = await renderPhoto((context) => drawBallScene(context, { lighting: 'day' }));
  const stanceBytes = await renderPhoto((context) =>
    drawSwingScene(context, { timeSec: LOAD_TIME_SEC, lighting: 'day', jerseyNumber: 11 }),
  );
  const attachMedia = (member, session, bytes) =>
    member.api.uploadMedia(`/sessions/${session.id}/media`, bytes);

  const [swingVideo] = await Promise.all([
    attachMedia(members.mateo, sessions.mateoTee, swingBytes),
    attachMedia(members.jordan, sessions.jordanLongToss, longTossBytes),
    attachMedia(members.sam, sessions.samTee, stanceBytes),
    members.coach.api.uploadMedia(
      `/drills/${drills['Hawks line-drive ladder'].id}/video`,
      swingBytes,
    ),
  ]);
  // Uploaded after the video, which therefore stays the session's first item.
  await attachMedia(members.mateo, sessions.mateoTee, ballBytes);
  return { swingVideo };
}
