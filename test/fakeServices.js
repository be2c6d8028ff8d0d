export function createFakeSessionStore(initialToken = null) {
  let token = initialToken;
  return {
    getToken: async () => token,
    async setToken(newToken) {
      token = newToken;
    },
    async clearToken() {
      token = null;
    },
  };
}

export function createFakeSettingsStore() {
  const items = new Map();
  return {
    getItem: async key => JSON.parse(items.get(key) ?? 'null'),
    async setItem(key, value) {
      items.set(key, JSON.stringify(value));
    },
    async removeItem(key) {
      items.delete(key);
    },
    listKeys: () => [...items.keys()],
  };
}

export function createFakeNetworkMonitor() {
  const listeners = new Set();
  let isOnline = true;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
    isOnline: () => isOnline,
    setOnline(isNowOnline) {
      isOnline = isNowOnline;
      listeners.forEach(listener => listener(isOnline));
    },
  };
}

/** Sockets that connect to nothing. A test calls their `onopen`, `onmessage` and `onclose`. */
export function createFakeSockets() {
  const sockets = [];
  function createSocket(url) {
    const socket = {
      url,
      sentMessages: [],
      isClosed: false,
      send: message => socket.sentMessages.push(JSON.parse(message)),
      close() {
        socket.isClosed = true;
      },
    };
    sockets.push(socket);
    return socket;
  }
  return {sockets, createSocket};
}
