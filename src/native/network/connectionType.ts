import type {NetInfoState} from '@react-native-community/netinfo';

import type {ConnectionType} from '../../platform/network';

/** An iPhone's hotspot always uses this subnet, and NetInfo on iOS reports it as ordinary Wi-Fi. */
const IPHONE_HOTSPOT_ADDRESS_PREFIX = '172.20.10.';

/**
 * NetInfo reports an `unknown` transport, such as USB or satellite, with `isConnected` false. It
 * counts as metered: urgent uploads are tried and large ones wait.
 */
export function toConnectionType({type, isConnected, details}: NetInfoState): ConnectionType {
  if ((type as string) === 'none') {
    return 'offline';
  }
  if (!isConnected || !details || details.isConnectionExpensive) {
    return 'metered';
  }
  const ipAddress = 'ipAddress' in details ? String(details.ipAddress) : '';
  return ipAddress.startsWith(IPHONE_HOTSPOT_ADDRESS_PREFIX) ? 'metered' : 'unmetered';
}
