import { Platform } from 'react-native';

const existingPaths = new Set();

function createError(code, message) {
  return Object.assign(new Error(message), { code });
}

/** Replaces react-native-blob-util in adapter tests, with each platform's `fs` failures. */
export const blobUtilMock = {
  fs: {
    dirs: { DocumentDir: '/app/documents', CacheDir: '/app/cache' },
    exists: async (path) => existingPaths.has(path),
    stat: jest.fn(),
    ls: async (directory) =>
      [...existingPaths]
        .filter((path) => path.startsWith(`${directory}/`))
        .map((path) => path.slice(directory.length + 1).split('/')[0]),
    async mkdir(path) {
      if (existingPaths.has(path)) throw createError('EEXIST', `${path} already exists`);
      existingPaths.add(path);
    },
    async cp(source, destination) {
      if (!existingPaths.has(source)) throw createError('EUNSPECIFIED', `${source} does not exist`);
      if (Platform.OS === 'ios' && existingPaths.has(destination)) {
        throw createError('EUNSPECIFIED', `${destination} already exists`);
      }
      existingPaths.add(destination);
    },
    unlink: jest.fn(async (root) => {
      const paths = [...existingPaths].filter((path) => `${path}/`.startsWith(`${root}/`));
      if (Platform.OS === 'android' && paths.length === 0) {
        throw createError('EUNSPECIFIED', `Failed to delete '${root}'`);
      }
      paths.forEach((path) => existingPaths.delete(path));
    }),
  },
  ios: { excludeFromBackupKey: jest.fn() },
  wrap: (path) => `ReactNativeBlobUtil-file://${path}`,
  fetch: jest.fn(),
  config({ path }) {
    if (path) existingPaths.add(path);
    return { fetch: blobUtilMock.fetch };
  },
};

export function setExistingPaths(paths) {
  existingPaths.clear();
  paths.forEach((path) => existingPaths.add(path));
}

export function getExistingPaths() {
  return [...existingPaths];
}

/** Runs `handleRequest({ respond, fail, reportProgress })` for the next `fetch`. */
export function mockNextFetch(handleRequest) {
  blobUtilMock.fetch.mockImplementationOnce(() => {
    const request = {};
    const task = new Promise((resolve, reject) => {
      request.respond = (status, text) => resolve({ info: () => ({ status }), text: () => text });
      request.fail = reject;
    });
    task.cancel = () => request.fail(new Error('canceled'));
    task.uploadProgress = (listener) => {
      request.reportProgress = listener;
    };
    Promise.resolve(request).then(handleRequest);
    return task;
  });
}
