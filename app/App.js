import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import ErrorBoundary from './src/components/ErrorBoundary';
import ToastHost from './src/components/toast/ToastHost';
import { ServicesContext } from './src/context/ServicesContext';
import RootNavigator from './src/navigation/RootNavigator';
import { createRuntime } from './src/services/runtime';

SplashScreen.preventAutoHideAsync();

/** `services` comes from the entry point: { apiUrl, tokenStorage, pushService, documentService }. */
export default function App({ services }) {
  const [runtime] = useState(() => createRuntime(services));
  useEffect(() => runtime.start(), [runtime]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar style="dark" />
        <ServicesContext value={runtime}>
          <StoreProvider store={runtime.store}>
            <QueryClientProvider client={runtime.queryClient}>
              <ErrorBoundary onClearCache={() => runtime.queryClient.clear()}>
                <ToastHost>
                  <RootNavigator />
                </ToastHost>
              </ErrorBoundary>
            </QueryClientProvider>
          </StoreProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
