import type { auth as de } from '../de/auth';

export const auth: typeof de = {
  tagline: 'Pre-order from your baker and butcher. Collect without queueing.',
  signIn: 'Sign in',
  signInWith: 'Sign in with {{name}}',
  signOut: 'Sign out',
  failed: 'You are not signed in yet.',
  browse: 'Look around first',
  notNow: 'Not now',
  legal: {
    termsUrl: 'Terms',
    privacyUrl: 'Privacy',
    legalNoticeUrl: 'Legal notice',
  },
};
