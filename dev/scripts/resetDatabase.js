import { getDatabase } from '../harness/database.js';
import { buildServer } from '../harness/server.js';
import { resetDevelopmentData } from './developmentData.js';
import { runScript } from './runScript.js';

await runScript(async (scope) => {
  const database = getDatabase();
  await buildServer(scope);
  await resetDevelopmentData(scope, database);
  console.log('Seeded. Every device must sign in again.');
});
