import NetInfo from '@react-native-community/netinfo';

// By default netinfo polls a third party to see whether the internet is reachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

export async function isOnline(): Promise<boolean> {
  return (await NetInfo.fetch()).isConnected !== false;
}

/** Returns the function that stops listening. */
export function onConnectionChange(listener: (online: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
