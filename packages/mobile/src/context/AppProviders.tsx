// Everything that exists whether or not a user is signed in.
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import type { PlatformServices } from '../platform';
import { AuthProvider } from './AuthContext';
import { LocationPermissionProvider } from './LocationPermissionContext';
import { PlatformContext } from './PlatformContext';
import { ThemeProvider } from './ThemeContext';
import { ToastProvider } from './ToastContext';

interface AppProvidersProps extends PropsWithChildren {
  platform: PlatformServices;
}

export function AppProviders({ platform, children }: AppProvidersProps) {
  return (
    <PlatformContext value={platform}>
      <GestureHandlerRootView style={styles.root}>
        <platform.SafeAreaProvider>
          <ThemeProvider>
            <ToastProvider>
              <LocationPermissionProvider>
                <AuthProvider>{children}</AuthProvider>
              </LocationPermissionProvider>
            </ToastProvider>
          </ThemeProvider>
        </platform.SafeAreaProvider>
      </GestureHandlerRootView>
    </PlatformContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
