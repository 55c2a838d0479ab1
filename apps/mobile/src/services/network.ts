import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';

const unmeteredTypes = [NetInfoStateType.wifi, NetInfoStateType.ethernet];

export function watchNetwork(onChange: (network: { connected: boolean; onWifi: boolean }) => void): () => void {
  // Our own calls show whether the server is in reach. NetInfo would ask a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ type, isConnected, details }) => {
    // Another phone's hotspot is Wi-Fi by type, and mobile data by price. Only Android says so.
    const onWifi = unmeteredTypes.includes(type) && !details?.isConnectionExpensive;
    onChange({ connected: isConnected !== false, onWifi });
  });
}
