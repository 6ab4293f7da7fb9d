import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { setNetInfoState } from '../../test/netInfoMock';
import { monitorConnectivity } from './connectivity';

let stopMonitoring;

function emitAppState(appState) {
  const [, listener] = AppState.addEventListener.mock.lastCall;
  listener(appState);
}

beforeEach(() => {
  jest.clearAllMocks();
  stopMonitoring = monitorConnectivity('https://api.example.com');
});

afterEach(() => stopMonitoring());

describe('monitorConnectivity', () => {
  test("points NetInfo at the API's health check before subscribing", () => {
    const { configure, addEventListener } = NetInfo;

    expect(configure.mock.lastCall[0].reachabilityUrl).toBe('https://api.example.com/health');
    expect(configure.mock.invocationCallOrder[0]).toBeLessThan(
      addEventListener.mock.invocationCallOrder[0],
    );
  });

  test('counts any HTTP response as online', async () => {
    const [{ reachabilityTest }] = NetInfo.configure.mock.lastCall;

    expect(await reachabilityTest({ status: 503 })).toBe(true);
  });

  test.each([
    [{ isConnected: null, isInternetReachable: null }, true],
    [{ isConnected: null, isInternetReachable: false }, true],
    [{ isConnected: true, isInternetReachable: null }, true],
    [{ isConnected: true, isInternetReachable: false }, false],
    [{ isConnected: false, isInternetReachable: null }, false],
  ])('reads %j as online: %s', (state, expected) => {
    setNetInfoState(state);

    expect(onlineManager.isOnline()).toBe(expected);
  });

  test('checks the connection again in the foreground', () => {
    emitAppState('active');

    expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
  });

  test('tells React Query when the app is in the background', () => {
    emitAppState('background');

    expect(focusManager.isFocused()).toBe(false);
  });
});
