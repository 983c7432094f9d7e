export const auth = {
  tagline: 'Beim Bäcker und Metzger vorbestellen. Abholen, ohne anzustehen.',
  signIn: 'Anmelden',
  signInWith: 'Mit {{name}} anmelden',
  signOut: 'Abmelden',
  failed: 'Du bist noch nicht angemeldet.',
  browse: 'Erst mal umsehen',
  notNow: 'Jetzt nicht',
  legal: {
    termsUrl: 'AGB',
    privacyUrl: 'Datenschutz',
    legalNoticeUrl: 'Impressum',
  },
};
