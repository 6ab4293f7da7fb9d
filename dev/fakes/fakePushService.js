export const FAKE_PUSH_TOKEN = 'fake-token';

function addHandler(handlers, handler) {
  handlers.add(handler);
  return () => handlers.delete(handler);
}

/**
 * A PushService whose notifications are emitted by calls. A notification is the push's data with
 * its optional `title` and `body`. `promptResult` is the user's answer to the system's prompt.
 */
export function createFakePushService({ permission = 'granted', promptResult = 'granted' } = {}) {
  const receiveHandlers = new Set();
  const openHandlers = new Set();
  const tokenHandlers = new Set();
  let currentToken = FAKE_PUSH_TOKEN;
  let heldTap = null;

  const service = {
    platform: 'android',
    permission,
    isRegistered: false,

    permissionState: async () => service.permission,

    async register() {
      if (service.permission === 'undetermined') service.permission = promptResult;
      service.isRegistered = service.permission === 'granted';
      return service.isRegistered ? currentToken : null;
    },

    async unregister() {
      service.isRegistered = false;
    },

    onToken: (handler) => addHandler(tokenHandlers, handler),

    onReceive: (handler) => addHandler(receiveHandlers, handler),

    onOpen(handler) {
      if (heldTap) handler(heldTap);
      heldTap = null;
      return addHandler(openHandlers, handler);
    },

    emitToken(token) {
      currentToken = token;
      tokenHandlers.forEach((handler) => handler(token));
    },

    emitNotification(notification) {
      receiveHandlers.forEach((handler) => handler(notification));
    },

    /** Like the system, it holds a tap until a handler exists. */
    emitTap(notification) {
      if (openHandlers.size === 0) heldTap = notification;
      openHandlers.forEach((handler) => handler(notification));
    },
  };
  return service;
}
