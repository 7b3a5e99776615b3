import NetInfo from '@react-native-community/netinfo';

// Left alone, NetInfo tests the connection by calling a server of Google's.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function onNetworkChange(listener: () => void): () => void {
  return NetInfo.addEventListener(listener);
}
