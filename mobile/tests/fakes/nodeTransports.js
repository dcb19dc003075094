import nodeAxios from 'axios/dist/node/axios.cjs';
import { WebSocket } from 'ws';

/** Jest resolves `axios` to its React Native build, which has no `http` adapter. */
export function sendNodeRequest(config) {
  return nodeAxios.getAdapter('http')({ ...config, proxy: false });
}

export function openNodeSocket(url) {
  const socket = new WebSocket(url);
  // Unlike React Native's WebSocket, ws throws an `error` event that has no listener.
  socket.on('error', () => {});
  return socket;
}
