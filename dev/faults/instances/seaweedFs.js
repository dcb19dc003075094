import { randomBytes } from 'node:crypto';

import { findFreePort } from '../../harness/ports.js';
import { startProcess } from '../../harness/processes.js';
import { createTemporaryDirectory } from '../../harness/temporaryDirectory.js';
import { waitUntil } from '../../harness/waitUntil.js';

const HOST = '127.0.0.1';
const BUCKET_NAME = 'cagework';
const PORT_OPTIONS = ['master', 'volume', 'filer', 's3'].flatMap((service) => [
  `${service}.port`,
  `${service}.port.grpc`,
]);

function waitForResponse(url, options) {
  const isAccepted = () =>
    fetch(url, options).then(
      (response) => response.ok,
      () => false,
    );
  return waitUntil(isAccepted, { description: `${url} to answer`, timeoutMs: 120_000 });
}

/** Starts `weed` from PATH on loopback, with one bucket. `env` points a server at that bucket. */
export async function startSeaweedFs(scope) {
  const directory = await createTemporaryDirectory(scope);
  const ports = {};
  for (const option of PORT_OPTIONS) ports[option] = await findFreePort();
  const credentials = {
    AWS_ACCESS_KEY_ID: randomBytes(8).toString('hex'),
    AWS_SECRET_ACCESS_KEY: randomBytes(16).toString('hex'),
  };
  await startProcess(scope, {
    command: 'weed',
    args: [
      '-logtostderr',
      'server',
      '-s3',
      `-dir=${directory}`,
      `-ip=${HOST}`,
      `-ip.bind=${HOST}`,
      '-master.telemetry=false',
      '-master.volumeSizeLimitMB=64',
      '-volume.max=32',
      '-s3.port.iceberg=0',
      ...PORT_OPTIONS.map((option) => `-${option}=${ports[option]}`),
    ],
    cwd: directory,
    env: credentials,
  });

  const endpoint = `http://${HOST}:${ports['s3.port']}`;
  const bucketUrl = `http://${HOST}:${ports['filer.port']}/buckets/${BUCKET_NAME}/`;
  await waitForResponse(`${endpoint}/healthz`);
  await waitForResponse(bucketUrl, { method: 'POST' });

  return {
    env: {
      ...credentials,
      MEDIA_STORE_URL: `s3://${BUCKET_NAME}/media`,
      AWS_ENDPOINT: endpoint,
      AWS_ALLOW_HTTP: 'true',
    },
    async countObjects(prefix) {
      const response = await fetch(`${bucketUrl}media/${prefix}/?limit=10000`, {
        headers: { Accept: 'application/json' },
      });
      return (await response.json()).Entries?.length ?? 0;
    },
  };
}
