import { QueryClientProvider } from '@tanstack/react-query';
import {
  type ComponentType,
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useState,
} from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { ToastHost } from '@/components/Toast';
import { createRepository } from '@/features/storage/repository';
import { RepositoryContext } from '@/features/storage/useActionContext';
import { connectQueryCache } from '@/features/storage/useStoredData';
import { ClockProvider } from '@/services/ClockProvider';
import type { Services } from '@/services/services';
import { ServicesContext } from '@/services/ServicesContext';
import { useColors, useIsDark } from '@/theme/useTheme';

import { AppContent } from './AppContent';
import { createQueryClient } from './createQueryClient';

interface AppProps {
  /** Must keep its identity for the lifetime of the app. */
  services: Services;
  /** Supplies the safe-area insets. */
  InsetsProvider?: ComponentType<PropsWithChildren>;
}

export function App({ services, InsetsProvider = SafeAreaProvider }: AppProps): ReactElement {
  const { crashReporter, lifecycle, storage } = services;
  const [queryClient] = useState(() => createQueryClient(crashReporter));
  const [repository] = useState(() => createRepository(storage));

  useEffect(() => connectQueryCache(repository, queryClient), [repository, queryClient]);
  useEffect(() => {
    lifecycle
      .hideLaunchScreen()
      .catch((error: unknown) => crashReporter.recordError(error, 'hideLaunchScreen'));
  }, [lifecycle, crashReporter]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: useColors().background }}>
      <StatusBar barStyle={useIsDark() ? 'light-content' : 'dark-content'} />
      <InsetsProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <RepositoryContext value={repository}>
              <QueryClientProvider client={queryClient}>
                <ErrorBoundary onError={(error) => crashReporter.recordError(error, 'render')}>
                  <ClockProvider>
                    <AppContent />
                  </ClockProvider>
                </ErrorBoundary>
                <ToastHost />
              </QueryClientProvider>
            </RepositoryContext>
          </ServicesContext>
        </KeyboardProvider>
      </InsetsProvider>
    </GestureHandlerRootView>
  );
}
