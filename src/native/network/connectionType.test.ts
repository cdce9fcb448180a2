import {toConnectionType} from './connectionType';

function createWifiState(details) {
  return {type: 'wifi', isConnected: true, details: {isConnectionExpensive: false, ...details}};
}

describe('toConnectionType', () => {
  it.each([
    ['no network', {type: 'none', isConnected: false, details: null}, 'offline'],
    ['an unknown transport', {type: 'unknown', isConnected: false, details: {}}, 'metered'],
    [
      'cellular',
      {type: 'cellular', isConnected: true, details: {isConnectionExpensive: true}},
      'metered',
    ],
    ['home Wi-Fi', createWifiState({ipAddress: '192.168.0.12'}), 'unmetered'],
    ['Wi-Fi marked as expensive', createWifiState({isConnectionExpensive: true}), 'metered'],
    ['an iPhone hotspot', createWifiState({ipAddress: '172.20.10.3'}), 'metered'],
  ])('maps %s', (_description, state, expected) => {
    expect(toConnectionType(state)).toBe(expected);
  });
});
