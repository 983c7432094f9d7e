import type { ReactNode } from 'react';
import type { Role } from '../api';
import type { RootState } from '../store/createStore';
import { useAppSelector } from '../store/hooks';
import { selectTownId } from '../store/selectors';
import { CustomerNavigator } from './CustomerNavigator';
import {
  OnboardingNavigator,
  type OnboardingStep,
} from './OnboardingNavigator';
import { OperatorNavigator } from './OperatorNavigator';
import { StaffNavigator } from './StaffNavigator';

function selectDestination(state: RootState): OnboardingStep | Role {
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
  switch (destination) {
    case 'customer':
      return <CustomerNavigator />;
    case 'staff':
      return <StaffNavigator />;
    case 'operator':
      return <OperatorNavigator />;
    default:
      return <OnboardingNavigator step={destination} />;
  }
}
