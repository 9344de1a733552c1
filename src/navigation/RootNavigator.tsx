import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import {NavigationContainer} from '@react-navigation/native';
import type {ReactElement} from 'react';

import {useAdapters} from '../adapters/AdaptersContext';
import {
  type NavigationGate,
  useNavigationGate,
} from '../hooks/session/useNavigationGate';
import {PushAndLiveUpdates} from '../shell/PushAndLiveUpdates';
import {useClubStore} from '../store/clubStore';
import {useSessionStore} from '../store/sessionStore';
import {useNavigationTheme} from '../theme/useNavigationTheme';
import {bookingRoutes} from './bookingRoutes';
import {contentRoutes} from './contentRoutes';
import {navigationRef} from './navigationRef';
import {notificationRoutes} from './notificationRoutes';
import {onboardingRoutes} from './onboardingRoutes';
import {paymentRoutes} from './paymentRoutes';
import {accountRoutes, profileRoutes} from './profileRoutes';
import {Stack} from './Stack';
import {TabNavigator} from './TabNavigator';

const signedInRoutes = (
  <>
    {onboardingRoutes.switchClub}
    {accountRoutes}
  </>
);

// The first screen of a gate is the one that it opens on.
const routesByGate: Record<NavigationGate, ReactElement> = {
  clubPicker: (
    <>
      {onboardingRoutes.clubPicker}
      {onboardingRoutes.signIn}
    </>
  ),
  signIn: (
    <>
      {onboardingRoutes.signIn}
      {onboardingRoutes.clubPicker}
    </>
  ),
  newPassword: onboardingRoutes.newPassword,
  confirmEmail: onboardingRoutes.confirmEmail,
  loading: (
    <>
      {onboardingRoutes.loading}
      {signedInRoutes}
    </>
  ),
  clubDeactivated: (
    <>
      {onboardingRoutes.clubDeactivated}
      {signedInRoutes}
    </>
  ),
  application: (
    <>
      {onboardingRoutes.application}
      {onboardingRoutes.confirmEmail}
      {signedInRoutes}
    </>
  ),
  member: (
    <>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {bookingRoutes}
      {contentRoutes}
      {notificationRoutes}
      {paymentRoutes}
      {profileRoutes}
      {onboardingRoutes.application}
      {onboardingRoutes.confirmEmail}
      {signedInRoutes}
    </>
  ),
};

export function RootNavigator() {
  const {splashScreen} = useAdapters();
  const theme = useNavigationTheme();
  const gate = useNavigationGate();
  const userId = useSessionStore(state => state.session?.userId);
  const clubId = useClubStore(state => state.clubId);

  // A new key discards the open screens, so none outlives its user or club.
  const navigationKey =
    userId === undefined ? 'signedOut' : `${gate}/${userId}/${clubId}`;

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      documentTitle={{enabled: false}}
      onReady={() => splashScreen.hide()}>
      <BottomSheetModalProvider>
        <Stack.Navigator screenOptions={{headerShown: false}}>
          <Stack.Group navigationKey={navigationKey}>
            {routesByGate[gate]}
          </Stack.Group>
        </Stack.Navigator>
      </BottomSheetModalProvider>
      <PushAndLiveUpdates />
    </NavigationContainer>
  );
}
