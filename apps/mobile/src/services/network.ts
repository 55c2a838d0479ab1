import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';
import { setOffline, useConnectionStore } from '../stores/connectionStore';

const unmeteredTypes = [NetInfoStateType.wifi, NetInfoStateType.ethernet];

/** A lost network shows at once. A found one only prompts a call, since the server may still be out of reach. */
export function watchNetwork(onConnected: () => void): () => void {
  // Our own calls show whether the server is in reach. NetInfo would ask a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ type, isConnected, details }) => {
    // Another phone's hotspot is Wi-Fi by type, and mobile data by price.
    useConnectionStore.setState({ onWifi: unmeteredTypes.includes(type) && !details?.isConnectionExpensive });
    if (isConnected === false) setOffline(true);
    else onConnected();
  });
}
