/** The test logins, by role. */
export const DEMO_USERS = {
  admin: { displayName: 'Dana Whitfield', email: 'dana@example.com' },
  coach: { displayName: 'Marcus Brandt', email: 'marcus@example.com' },
  player: { displayName: 'Mateo Alvarez', email: 'mateo@example.com' },
  parent: { displayName: 'Elena Alvarez', email: 'elena@example.com' },
};
