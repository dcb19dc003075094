import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

export async function createTemporaryDirectory(scope) {
  const directory = await mkdtemp(path.join(tmpdir(), 'cagework-'));
  scope.defer(() => rm(directory, { recursive: true, force: true }));
  return directory;
}
