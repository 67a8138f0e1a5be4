import NetInfo from "@react-native-community/netinfo";

// By default the library polls a third party's address.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** A cue to try again, not a promise that the server can be reached. Returns the way to stop. */
export function onReconnect(listener: () => void): () => void {
  let wasOffline = false;
  return NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === true && wasOffline) listener();
    wasOffline = isConnected !== true;
  });
}
