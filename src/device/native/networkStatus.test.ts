import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { networkStatus } from './networkStatus';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

test.each([
  [true, true],
  [false, false],
  [null, true],
])('isConnected %s reports isOnline %s', (isConnected, expected) => {
  jest.mocked(NetInfo.addEventListener).mockImplementation(reportState => {
    reportState({ isConnected } as NetInfoState);
    return jest.fn();
  });
  const listener = jest.fn();

  networkStatus.subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});
