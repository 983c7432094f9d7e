import type { profile as de } from '../de/profile';

export const profile: typeof de = {
  guestTitle: 'Hello!',
  guestMessage: 'Sign in to order and collect points.',
  unnamed: 'Your profile',
  stats: {
    orders: 'Orders',
    points: 'Points',
    favorites: 'Favourites',
  },
  town: 'Town',
  notifications: {
    title: 'Notifications',
    denied: 'Your phone blocks notifications from Frischweg.',
    openSettings: 'Settings',
  },
  language: {
    title: 'Language',
    device: 'Same as the phone',
    de: 'Deutsch',
    en: 'English',
  },
  view: {
    customer: 'Switch to shopping',
    staff: 'Switch to the counter',
    operator: 'Switch to administration',
  },
  contact: {
    edit: 'Edit name and email',
    title: 'Your details',
    name: 'Name',
    nameHint: 'The shop sees it with your order.',
    email: 'Email',
    emailHint: 'We send your receipts here.',
  },
  invitation: {
    title: 'Invitation code',
    message:
      'Do you work at a partner shop? The code from Frischweg gives you access to the counter.',
    code: 'Code',
    hint: '12 characters, valid for 7 days',
    submit: 'Use code',
    accepted: 'Welcome to the team!',
  },
  legal: {
    title: 'Help and legal',
    support: 'Contact us',
    termsUrl: 'Terms and conditions',
    privacyUrl: 'Privacy notice',
    legalNoticeUrl: 'Legal notice',
  },
  privacy: {
    title: 'Privacy',
    crashReports: 'Crash reports',
    crashReportsHint:
      'Sends technical details of errors to Firebase Crashlytics (Google), without your name or orders.',
    export: 'Request your data',
    exportHint: 'We’ll email you everything we store about you.',
    exportSent: 'The copy is on its way by email.',
  },
  signOut: {
    title: 'Sign out?',
    message:
      'Your cart and pickup codes will be removed from this phone. Orders and points stay in your account.',
    staffMessage: 'This device will no longer announce new orders.',
  },
  deletion: {
    action: 'Delete account',
    title: 'Delete your account for good?',
    message:
      'Your profile, addresses, points and vouchers will be deleted. Past orders stay in our books without your name.',
    done: 'Your account has been deleted.',
  },
};
