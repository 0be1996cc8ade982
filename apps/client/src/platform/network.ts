import { addNetworkStateListener } from 'expo-network';

let isConnected = true;

export const hasNetwork = () => isConnected;

/** Calls back when the device joins or leaves a network. `hasNetwork` is current while this is watching. */
export function watchNetwork(listener: () => void): () => void {
  const subscription = addNetworkStateListener((state) => {
    isConnected = state.isConnected !== false;
    listener();
  });
  return () => subscription.remove();
}
