export const payment = {
  title: 'Bezahlen',
  subtitle: '{{total}} über PayPal',
  methodLabel: 'Zahlungsart',
  method: {
    paypal: 'PayPal',
    card: 'Kreditkarte',
  },
  openInBrowser: 'Im Browser öffnen',
  backToCart: 'Zurück zum Warenkorb',
  cancelled: 'Zahlung abgebrochen. Dein Warenkorb ist noch da.',
  confirmed:
    'Deine Zahlung ist angekommen. Alles Weitere findest du unter „Bestellungen“.',
  loading: {
    title: 'Weiter zu PayPal',
    message: 'Deine Zahlungsdaten bleiben verschlüsselt bei PayPal.',
  },
  loadFailure: {
    title: 'PayPal lädt nicht',
    message: 'Prüf deine Verbindung oder bezahl im Browser weiter.',
  },
  browser: {
    title: 'Weiter im Browser',
    message: 'Bestätige dort die Zahlung und komm dann hierher zurück.',
    check: 'Ich habe bezahlt',
    payInApp: 'Doch hier bezahlen',
    unapproved: 'PayPal hat die Zahlung noch nicht bestätigt.',
  },
  checking: {
    title: 'Wir prüfen deine Zahlung',
    capturing: 'Das dauert meist nur einen Moment.',
    delayed:
      'Die Bestätigung deiner Zahlung steht noch aus. Bitte bezahl nicht noch einmal: Wir prüfen weiter und sagen dir Bescheid.',
    checkAgain: 'Jetzt prüfen',
  },
  failureTitle: 'Nicht bezahlt',
  nothingCharged: 'Es wurde nichts abgebucht.',
  unpaid: {
    failed: 'Deine Zahlung hat nicht geklappt. Es wurde nichts abgebucht.',
    expired: 'Die Zeit zum Bezahlen ist abgelaufen. Es wurde nichts abgebucht.',
    unapplied:
      'Deine Bestellung ist nicht zustande gekommen. Falls Geld abgebucht wurde, bekommst du es automatisch zurück.',
  },
};
