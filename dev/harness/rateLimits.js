export async function resetRateLimits({ database }) {
  await database.query('DELETE FROM rate_limit_windows');
}
