export const orders = {
  list: {
    open: 'Aktuell',
    past: 'Früher',
    pickupCode: 'Abholcode {{code}}',
    track: 'Lieferung verfolgen',
    details: 'Details',
    incomplete: 'Wir konnten nicht alle Bestellungen laden.',
    emptyTitle: 'Noch keine Bestellung',
    emptyMessage: 'Bestell vor und geh an der Schlange vorbei.',
    emptyAction: 'Läden entdecken',
    guestTitle: 'Alles auf einen Blick',
    guestMessage:
      'Melde dich an, um deine Bestellungen und Abholcodes zu sehen.',
  },
  headline: {
    draft: 'Nicht bezahlt',
    paid: 'Bestellt!',
    scheduled: 'Eingeplant!',
    accepted: 'Wird zubereitet',
    ready: 'Abholbereit!',
    out_for_delivery: 'Unterwegs!',
    collected: 'Guten Appetit!',
    delivered: 'Guten Appetit!',
    cancelled: 'Nicht abgeholt',
    undelivered: 'Nicht zugestellt',
    refunding: 'Erstattung läuft',
    refunded: 'Erstattet',
  },
  subline: {
    draft: 'Die Zahlung ist noch nicht bestätigt.',
    paid: '{{mode}} {{time}} Uhr',
    scheduled: '{{mode}} {{time}} Uhr',
    accepted: '{{mode}} {{time}} Uhr',
    ready: 'Geh direkt zur App-Theke.',
    out_for_delivery: 'Deine Bestellung kommt zu dir.',
    collected: 'Du hast deine Bestellung abgeholt.',
    delivered: 'Deine Bestellung wurde geliefert.',
    cancelled: 'Deine Bestellung blieb im Laden.',
    undelivered: 'Der Laden hat dich nicht angetroffen.',
    refunding: 'Wir warten auf PayPal.',
    refunded: '{{amount}} gehen an dich zurück.',
  },
  detail: {
    title: 'Bestellung',
    numberedTitle: 'Bestellung Nr. {{number}}',
    pickupCode: 'Dein Abholcode',
    stepPending: 'steht noch aus',
    call: '{{name}} anrufen',
    paidWith: {
      paypal: 'Bezahlt mit PayPal',
      card: 'Bezahlt mit Karte',
    },
    refunded: 'Zurückgezahlt',
    refundedUnits_one: '{{count}} Stück fehlt und ist erstattet',
    refundedUnits_other: '{{count}} Stück fehlen und sind erstattet',
    pointsExpected: {
      pickup: 'Bonuspunkte bei Abholung',
      delivery: 'Bonuspunkte bei Lieferung',
    },
    pointsAwarded: 'Gesammelte Bonuspunkte',
  },
  notice: {
    acceptanceLate:
      'Der Laden hat deine Bestellung noch nicht angenommen. Ruf kurz an oder storniere kostenlos.',
    callShop: 'Anrufen',
    refundPending:
      'Sobald PayPal deine Erstattung bestätigt, bekommst du eine E-Mail.',
    missingUnits: 'Leider war nicht alles da. {{amount}} gehen an dich zurück.',
    partialRefund: '{{amount}} wurden dir erstattet.',
    reason: 'Grund: „{{reason}}“',
  },
  cause: {
    customer_cancelled:
      'Du hast storniert. Die Gutschrift kann ein paar Tage dauern.',
    rejected: 'Der Laden musste deine Bestellung leider ablehnen.',
    not_accepted:
      'Der Laden hat deine Bestellung nicht rechtzeitig angenommen. Deshalb haben wir sie erstattet.',
    operator_refund: 'Frischweg hat dir diese Bestellung erstattet.',
    provider_refund: 'Die Zahlung wurde über PayPal zurückgebucht.',
    not_collected:
      'Die Bestellung war frisch für dich gemacht und konnte bis Ladenschluss nicht übergeben werden. Deshalb gibt es keine Erstattung und keine Punkte.',
  },
  cancel: {
    label: 'Bestellung stornieren',
    title: 'Bestellung stornieren?',
    message: 'Du bekommst {{amount}} zurück, inklusive Servicegebühr.',
    confirm: 'Ja, stornieren',
    keep: 'Bestellung behalten',
  },
  reorder: {
    label: 'Noch einmal bestellen',
    shortLabel: 'Noch einmal',
    missing:
      'Zurzeit nicht verfügbar und deshalb nicht im Warenkorb: {{names}}',
  },
  notification: {
    title: 'Bestellung Nr. {{number}}: {{status}}',
    body: {
      paid: 'Deine Bestellung für {{time}} Uhr ist beim Laden.',
      accepted: 'Der Laden bereitet sie für {{time}} Uhr vor.',
      ready: 'Geh direkt zur App-Theke und zeig deinen Abholcode.',
      out_for_delivery: 'Sie kommt zu dir, geplant für {{time}} Uhr.',
      collected: 'Guten Appetit und bis bald!',
      delivered: 'Guten Appetit und bis bald!',
      cancelled: 'Der Laden hat inzwischen geschlossen. Mehr dazu in der App.',
      refunded: 'Dein Geld geht an dich zurück. Mehr dazu in der App.',
    },
  },
  reminder: {
    title: {
      pickup: 'Zeit zum Abholen',
      delivery: 'Deine Lieferung steht an',
    },
    body: 'Bestellung Nr. {{number}} bei {{name}}, für {{time}} Uhr.',
  },
};
