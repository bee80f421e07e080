import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '@hooks/useAppStore';
import { OverlayProvider } from '@presentation/components';
import { SignInScreen } from '@presentation/screens/auth/SignInScreen';
import { useTheme } from '@presentation/theme';
import { setPendingLinkPath } from '@store/sessionSlice';
import { renderAdminGuard } from './AdminGuard';
import { createLinkAction } from './deepLinks';
import { routeDefinitions } from './routes';

// RouteDefinitions has already checked each screen against its own parameters.
interface ScreenDefinition {
  component(props: object): ReactNode;
  isAdminOnly?: boolean;
}

const Stack = createNativeStackNavigator();

function useNavigationTheme(): NavigationTheme {
  const { isDark, colors } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [isDark, colors],
  );
}

export function SignedOutNavigator(): ReactNode {
  return (
    <NavigationContainer theme={useNavigationTheme()}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

export function SignedInNavigator(): ReactNode {
  const navigationRef = useNavigationContainerRef();
  const dispatch = useAppDispatch();
  const pendingLinkPath = useAppSelector(state => state.session.pendingLinkPath);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady || !pendingLinkPath) return;
    dispatch(setPendingLinkPath(null));
    navigationRef.dispatch(createLinkAction(pendingLinkPath));
  }, [dispatch, isReady, navigationRef, pendingLinkPath]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={useNavigationTheme()}
      onReady={() => setIsReady(true)}
    >
      <OverlayProvider>
        <Stack.Navigator initialRouteName="Tabs" screenOptions={{ headerShown: false }}>
          {Object.entries<ScreenDefinition>(routeDefinitions).map(
            ([name, { component, isAdminOnly }]) => (
              <Stack.Screen
                key={name}
                name={name}
                component={component}
                layout={isAdminOnly ? renderAdminGuard : undefined}
              />
            ),
          )}
        </Stack.Navigator>
      </OverlayProvider>
    </NavigationContainer>
  );
}
