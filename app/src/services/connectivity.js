import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

// Null means unknown, which counts as online. NetInfo reports an unknown connection as unreachable
// without probing it.
function isOnline({ isConnected, isInternetReachable }) {
  return isConnected === null || (isConnected && isInternetReachable !== false);
}

/** Tells React Query about connectivity and the foreground. Returns the function that stops it. */
export function monitorConnectivity(apiUrl) {
  // Configure before subscribing, or NetInfo probes a Google URL. Android's own verdict is about
  // the internet, not about this API, so both platforms use the probe.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async () => true,
    useNativeReachability: false,
  });
  const unsubscribeNetInfo = NetInfo.addEventListener((state) =>
    onlineManager.setOnline(isOnline(state)),
  );
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    const isActive = appState === 'active';
    focusManager.setFocused(isActive);
    // iOS sends no network events to an app in the background.
    if (isActive) NetInfo.refresh();
  });

  return () => {
    unsubscribeNetInfo();
    appStateSubscription.remove();
  };
}
