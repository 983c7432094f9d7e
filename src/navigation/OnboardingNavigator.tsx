import type { ReactNode } from 'react';
import { LoadingProfileScreen } from '../auth/screens/LoadingProfileScreen';
import { SignInScreen } from '../auth/screens/SignInScreen';
import { TownPickerScreen } from '../shops/screens/TownPickerScreen';
import { Stack, stackOptions } from './stack';

const screens = {
  Welcome: SignInScreen,
  LoadingProfile: LoadingProfileScreen,
  FirstTown: TownPickerScreen,
};

export type OnboardingStep = keyof typeof screens;

export function OnboardingNavigator({
  step,
}: {
  step: OnboardingStep;
}): ReactNode {
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name={step} component={screens[step]} />
    </Stack.Navigator>
  );
}
