const ABNORMAL_CLOSURE_CODE = 1006;
const READY_STATE = { connecting: 0, closed: 3 };

/** A socket whose connection attempt fails: it emits `error`, then `close`. */
class UnreachableWebSocket extends EventTarget {
  readyState = READY_STATE.connecting;

  constructor() {
    super();
    Promise.resolve().then(() => {
      this.readyState = READY_STATE.closed;
      this.emitEvent(new Event('error'));
      this.emitEvent(Object.assign(new Event('close'), { code: ABNORMAL_CLOSURE_CODE }));
    });
  }

  emitEvent(event) {
    this[`on${event.type}`]?.(event);
    this.dispatchEvent(event);
  }

  send() {
    throw new Error(`WebSocket is not open: readyState ${this.readyState}`);
  }

  close() {
    this.readyState = READY_STATE.closed;
  }
}

/** Returns a `createWebSocket` whose sockets close, or never open, while `network` is offline. */
export function createFakeWebSocketFactory({ network, openSocket }) {
  return function createWebSocket(url) {
    if (!network.isOnline()) return new UnreachableWebSocket();

    const socket = openSocket(url);
    const unsubscribe = network.subscribe((isOnline) => {
      if (!isOnline) socket.close();
    });
    socket.addEventListener('close', unsubscribe);
    return socket;
  };
}
