import type { ReactNode } from 'react';
import { LoadingProfileScreen } from '../auth/screens/LoadingProfileScreen';
import { SignInScreen } from '../auth/screens/SignInScreen';
import { TownPickerScreen } from '../shops/screens/TownPickerScreen';
import type { RootState } from '../store/createStore';
import { useAppSelector } from '../store/hooks';
import { selectTownId } from '../store/selectors';
import { customerScreens } from './customerScreens';
import { operatorScreens } from './operatorScreens';
import { Stack } from './stack';
import { staffScreens } from './staffScreens';

/** The screens of each onboarding step and role. The stack starts at the first one. */
const screensByDestination = {
  Welcome: <Stack.Screen name="Welcome" component={SignInScreen} />,
  LoadingProfile: (
    <Stack.Screen name="LoadingProfile" component={LoadingProfileScreen} />
  ),
  FirstTown: <Stack.Screen name="FirstTown" component={TownPickerScreen} />,
  customer: customerScreens,
  staff: staffScreens,
  operator: operatorScreens,
};

type Destination = keyof typeof screensByDestination;

function selectDestination(state: RootState): Destination {
  const { session, settings } = state;
  if (!session.token && !settings.hasSkippedSignIn) {
    return 'Welcome';
  }
  if (session.token && !session.profile) {
    return 'LoadingProfile';
  }
  if (
    session.profile &&
    session.profile.role !== 'customer' &&
    !settings.isCustomerView
  ) {
    return session.profile.role;
  }
  return selectTownId(state) ? 'customer' : 'FirstTown';
}

export function AppNavigator(): ReactNode {
  const destination = useAppSelector(selectDestination);
  // Without `navigationKey`, a screen that two roles share would stay open with no tabs below it.
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Group navigationKey={destination}>
        {screensByDestination[destination]}
      </Stack.Group>
    </Stack.Navigator>
  );
}
