import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useState } from 'react';

import { AddReturnScreen } from '@/screens/AddReturnScreen';
import { DetailScreen } from '@/screens/DetailScreen';
import { PaywallScreen } from '@/screens/PaywallScreen';
import { ReceiptPhotoScreen } from '@/screens/ReceiptPhotoScreen';
import { ReceiptReviewScreen } from '@/screens/ReceiptReviewScreen';
import { ReturnsScreen } from '@/screens/ReturnsScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { useColors, useIsDark } from '@/theme/useTheme';

import type { RouteParams } from './routes';
import { useExternalNavigation } from './useExternalNavigation';

const Stack = createNativeStackNavigator<RouteParams>();

export function RootNavigator(): ReactElement {
  const navigation = useNavigationContainerRef<RouteParams>();
  const [isReady, setIsReady] = useState(false);
  useExternalNavigation(navigation, isReady);

  const { background } = useColors();
  const baseTheme = useIsDark() ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      ref={navigation}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Returns" component={ReturnsScreen} initialParams={{ status: 'open' }} />
        <Stack.Screen
          name="Detail"
          component={DetailScreen}
          getId={({ params }) => params.itemId}
        />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        {/* These slide up as cards: on iOS, a native modal would cover the toasts. */}
        <Stack.Group screenOptions={{ animation: 'slide_from_bottom', gestureEnabled: false }}>
          <Stack.Screen name="AddReturn" component={AddReturnScreen} />
          <Stack.Screen name="ReceiptReview" component={ReceiptReviewScreen} />
          <Stack.Screen name="ReceiptPhoto" component={ReceiptPhotoScreen} />
          <Stack.Screen name="Paywall" component={PaywallScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
