// Switches the stack on the sign-in state.
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Logo } from '../components';
import { useAuth, useUser } from '../context/AuthContext';
import { SessionProviders } from '../context/SessionProviders';
import { createStyles, type Theme, useTheme } from '../theme';
import {
  renderAccountScreens,
  renderOnboardingScreens,
  renderSignedOutScreens,
} from './accountScreens';
import { renderAdScreens } from './adScreens';
import { renderCommunityScreens } from './communityScreens';
import { renderDriveScreens } from './driveScreens';
import { renderIncidentScreens } from './incidentScreens';
import { renderRouteScreens } from './routeScreens';
import { Stack } from './stack';
import { TabNavigator } from './TabNavigator';

function buildNavigationTheme({ isDark, colors }: Theme) {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      ...DefaultTheme.colors,
      primary: colors.action,
      background: colors.page,
      card: colors.sheet,
      text: colors.text,
      border: colors.border,
    },
  };
}

function HeaderlessStack({ children }: PropsWithChildren) {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {children}
    </Stack.Navigator>
  );
}

function SignedInStack() {
  const user = useUser();
  if (!user.isOnboarded)
    return <HeaderlessStack>{renderOnboardingScreens()}</HeaderlessStack>;
  return (
    <HeaderlessStack>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {renderRouteScreens()}
      {renderDriveScreens()}
      {renderCommunityScreens()}
      {renderIncidentScreens()}
      {renderAccountScreens(user)}
      {renderAdScreens(user)}
    </HeaderlessStack>
  );
}

export function RootNavigator() {
  const styles = useStyles();
  const theme = buildNavigationTheme(useTheme());
  const { state } = useAuth();

  if (state.status === 'restoring') {
    return (
      <View testID="launch" style={styles.launch}>
        <Logo size={88} />
      </View>
    );
  }
  const session = state.status === 'signedIn' ? state.session : undefined;
  return (
    <NavigationContainer key={session?.initialUser.id} theme={theme}>
      {session ? (
        <SessionProviders session={session}>
          <SignedInStack />
        </SessionProviders>
      ) : (
        <HeaderlessStack>{renderSignedOutScreens()}</HeaderlessStack>
      )}
    </NavigationContainer>
  );
}

const useStyles = createStyles(colors => ({
  launch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.page,
  },
}));
