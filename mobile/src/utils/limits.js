/** The server's input limits, which forms check offline. A test compares them with openapi.json. */
export const LIMITS = {
  reps: { min: 1, max: 1000 },
  exitVeloMph: { min: 1, max: 130 },
  throwVeloMph: { min: 1, max: 130 },
  distanceFt: { min: 1, max: 600 },
  repTimeSec: { min: 0.1, max: 600 },
  jerseyNumber: { min: 0, max: 999 },
  rosterSize: { min: 1, max: 500 },
  goalReps: { min: 1, max: 10_000_000 },
  nameLength: { min: 1, max: 80 },
  notesLength: { max: 2000 },
  passwordLength: { min: 8, max: 128 },
  planItemCount: { min: 1, max: 30 },
};

export const MAX_SESSION_AGE_DAYS = 30;

export const MEDIA_LIMITS = {
  itemCount: 5,
  photoBytes: 20 * 1024 * 1024,
  videoBytes: 250 * 1024 * 1024,
  videoDurationSec: 60.5,
};
