import axios from 'axios';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { pathToFileURL } from 'node:url';
import { WebSocketServer } from 'ws';

import { createFakeServices } from './createFakeServices';

/** `/stall` never responds. `/<status>` responds with that status and echoes the request body. */
const server = createServer(async (request, response) => {
  if (request.url === '/stall') return;
  response.statusCode = Number(request.url.slice(1));
  response.end(JSON.stringify({ received: await text(request) }));
});
const socketServer = new WebSocketServer({ server });

function getUrl(path, scheme = 'http') {
  return `${scheme}://127.0.0.1:${server.address().port}${path}`;
}

function uploadSource({ uploader }, uri, requestOverrides) {
  const file = { uri, name: 'roster.csv', mimeType: 'text/csv' };
  return uploader.uploadFile({ url: getUrl('/201'), headers: {}, file, ...requestOverrides });
}

function waitForClose(socket) {
  return new Promise((resolve) => {
    socket.onclose = resolve;
  });
}

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));

afterAll(() => {
  socketServer.close();
  server.closeAllConnections();
  server.close();
});

describe('httpAdapter', () => {
  test('returns the parsed response', async () => {
    const { httpAdapter } = createFakeServices();

    const response = await axios.post(getUrl('/200'), { reps: 5 }, { adapter: httpAdapter });

    expect(response.data).toEqual({ received: '{"reps":5}' });
  });

  test('rejects an error status with the parsed response', async () => {
    const { httpAdapter } = createFakeServices();

    await expect(axios.get(getUrl('/422'), { adapter: httpAdapter })).rejects.toMatchObject({
      response: { status: 422, data: { received: '' } },
    });
  });

  test('fails a new request while offline', async () => {
    const { httpAdapter, network } = createFakeServices();
    network.setOnline(false);

    const request = axios.get(getUrl('/200'), { adapter: httpAdapter });

    await expect(request).rejects.toMatchObject({ code: 'ERR_NETWORK' });
  });

  test('fails an in-flight request when the network goes offline', async () => {
    const { httpAdapter, network } = createFakeServices();
    const request = axios.get(getUrl('/stall'), { adapter: httpAdapter });
    await once(server, 'request');

    network.setOnline(false);

    await expect(request).rejects.toMatchObject({ code: 'ERR_NETWORK' });
  });
});

describe('createWebSocket', () => {
  test('closes an open socket when the network goes offline', async () => {
    const { createWebSocket, network } = createFakeServices();
    const socket = createWebSocket(getUrl('/', 'ws'));
    await once(socket, 'open');

    network.setOnline(false);

    expect((await waitForClose(socket)).type).toBe('close');
  });

  test('fails to connect while offline', async () => {
    const { createWebSocket, network } = createFakeServices();
    network.setOnline(false);

    const closeEvent = await waitForClose(createWebSocket(getUrl('/', 'ws')));

    expect(closeEvent.code).toBe(1006);
  });
});

describe('uploader', () => {
  test('sends the fields, then the bytes of a saved file', async () => {
    const services = createFakeServices();
    const { createSourceFile, getUri, saveFile } = services.fileStore;
    const path = await saveFile(createSourceFile('Mateo,7'), 'roster.csv');

    const { body } = await uploadSource(services, getUri(path), { fields: { id: 'media-1' } });

    expect(body.received).toMatch(/name="id".*media-1.*name="file".*Mateo,7/s);
  });

  test('reads a file URI from the disk', async () => {
    const uri = pathToFileURL(require.resolve('../../app.json')).href;

    const { body } = await uploadSource(createFakeServices(), uri);

    expect(body.received).toContain('Cagework');
  });

  test('reports progress up to 1', async () => {
    const services = createFakeServices();
    const onProgress = jest.fn();

    await uploadSource(services, services.fileStore.createSourceFile('Mateo,7'), { onProgress });

    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  test('resolves for an error status', async () => {
    const services = createFakeServices();
    const uri = services.fileStore.createSourceFile('Mateo,7');

    const { status } = await uploadSource(services, uri, { url: getUrl('/413') });

    expect(status).toBe(413);
  });

  test('rejects a missing file', async () => {
    const services = createFakeServices();

    const upload = uploadSource(services, services.fileStore.getUri('uploads/missing.csv'));

    await expect(upload).rejects.toMatchObject({ code: 'file_missing' });
  });
});

describe('sharing', () => {
  test('records the content of a download', async () => {
    const { sharing } = createFakeServices();

    await sharing.shareDownload({ url: getUrl('/200'), fileName: 'a.csv', mimeType: 'text/csv' });

    expect(await sharing.shares[0].content.text()).toBe('{"received":""}');
  });

  test('records nothing for an error status', async () => {
    const { sharing } = createFakeServices();

    await sharing.shareDownload({ url: getUrl('/403'), fileName: 'a.csv', mimeType: 'text/csv' });

    expect(sharing.shares).toEqual([]);
  });
});
