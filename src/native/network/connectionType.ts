import type {NetInfoState} from '@react-native-community/netinfo';

import type {ConnectionType} from '../../platform/network';

/** An iPhone's hotspot always uses this subnet, and NetInfo on iOS reports it as ordinary Wi-Fi. */
const IPHONE_HOTSPOT_ADDRESS_PREFIX = '172.20.10.';

/** An unknown connection counts as metered: urgent uploads are tried and large ones wait. */
export function toConnectionType({isConnected, details}: NetInfoState): ConnectionType {
  if (isConnected === false) {
    return 'offline';
  }
  if (!details || details.isConnectionExpensive) {
    return 'metered';
  }
  const ipAddress = 'ipAddress' in details ? String(details.ipAddress) : '';
  return ipAddress.startsWith(IPHONE_HOTSPOT_ADDRESS_PREFIX) ? 'metered' : 'unmetered';
}
