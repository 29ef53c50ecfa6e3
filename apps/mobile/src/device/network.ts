import NetInfo, { type NetInfoState } from "@react-native-community/netinfo";

/** A switch between Wi-Fi and cellular breaks open sockets, so it is reported as a disconnection. */
export function watchNetwork(listener: (isConnected: boolean) => void): () => void {
  let previousState: NetInfoState | undefined;
  return NetInfo.addEventListener((state) => {
    if (previousState?.isConnected && previousState.type !== state.type) listener(false);
    previousState = state;
    listener(state.isConnected !== false);
  });
}
