import { useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from './src/components/CrashBoundary';
import { PreferencesProvider } from './src/components/PreferencesProvider';
import { StartupGate } from './src/components/StartupGate';
import { ToastTimer } from './src/components/ToastTimer';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { AppServices } from './src/services';
import { AppScopeContext, createAppScope } from './src/store';

export function App({ services }: { services: AppServices }): ReactElement {
  const [scope] = useState(() => createAppScope(services));
  return (
    <AppScopeContext value={scope}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={services.initialWindowMetrics}>
          <PreferencesProvider>
            <CrashBoundary>
              <StartupGate>
                <RootNavigator />
              </StartupGate>
            </CrashBoundary>
            <ToastTimer />
          </PreferencesProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AppScopeContext>
  );
}
