export const profile = {
  guestTitle: 'Hallo!',
  guestMessage: 'Melde dich an, um zu bestellen und Punkte zu sammeln.',
  unnamed: 'Dein Profil',
  stats: {
    orders: 'Bestellungen',
    points: 'Punkte',
    favorites: 'Favoriten',
  },
  town: 'Ort',
  notifications: {
    title: 'Mitteilungen',
    denied: 'Dein Telefon blockiert Mitteilungen von Frischweg.',
    openSettings: 'Einstellungen',
  },
  language: {
    title: 'Sprache',
    device: 'Sprache des Telefons',
    de: 'Deutsch',
    en: 'English',
  },
  view: {
    customer: 'Zur Kundenansicht',
    staff: 'Zur Theke',
    operator: 'Zur Verwaltung',
  },
  contact: {
    edit: 'Name und E-Mail bearbeiten',
    title: 'Deine Angaben',
    name: 'Name',
    nameHint: 'Der Laden sieht ihn bei deiner Bestellung.',
    email: 'E-Mail',
    emailHint: 'Hierhin schicken wir deine Belege.',
  },
  invitation: {
    title: 'Einladungscode',
    message:
      'Du arbeitest in einem Partnerladen? Mit dem Code von Frischweg bekommst du Zugang zur Theke.',
    code: 'Code',
    hint: '12 Zeichen, 7 Tage gültig',
    submit: 'Code einlösen',
    accepted: 'Willkommen im Team!',
  },
  legal: {
    title: 'Hilfe und Rechtliches',
    support: 'Schreib uns',
    termsUrl: 'Geschäftsbedingungen',
    privacyUrl: 'Datenschutzerklärung',
    legalNoticeUrl: 'Impressum',
  },
  privacy: {
    title: 'Datenschutz',
    crashReports: 'Absturzberichte',
    crashReportsHint:
      'Sendet technische Angaben zu Fehlern an Firebase Crashlytics (Google), ohne Namen und Bestellungen.',
    export: 'Datenkopie anfordern',
    exportHint:
      'Wir schicken dir alles, was wir über dich speichern, per E-Mail.',
    exportSent: 'Die Kopie ist per E-Mail unterwegs.',
  },
  signOut: {
    title: 'Abmelden?',
    message:
      'Dein Warenkorb und deine Abholcodes werden von diesem Telefon entfernt. Bestellungen und Punkte bleiben in deinem Konto.',
    staffMessage: 'Dieses Gerät meldet danach keine neuen Bestellungen mehr.',
  },
  deletion: {
    action: 'Konto löschen',
    title: 'Konto endgültig löschen?',
    message:
      'Profil, Adressen, Punkte und Gutscheine werden gelöscht. Frühere Bestellungen bleiben ohne deinen Namen in der Buchhaltung.',
    done: 'Dein Konto ist gelöscht.',
  },
};
