const listeners = new Set();

export const network = {
  isConnected: true,
  setConnected(isConnected) {
    network.isConnected = isConnected;
    const state = { type: isConnected ? 'WIFI' : 'NONE', isConnected, isInternetReachable: isConnected };
    for (const listener of listeners) listener(state);
  },
};

export const ExpoNetwork = {
  addListener(_event, listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};
