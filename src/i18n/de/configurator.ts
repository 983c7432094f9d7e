export const configurator = {
  title: 'Dein Snack',
  rule: {
    exactly: '{{group}} wählen',
    range: '{{group}}: {{minimum}} bis {{maximum}} wählen',
    optional: '{{group}}: bis zu {{maximum}} wählen',
  },
  selectionCount: '{{count}} von {{maximum}}',
  errors: {
    maximum: '{{group}}: Mehr als {{maximum}} geht nicht. Wähl erst etwas ab.',
    unavailable: '{{name}} ist zurzeit nicht verfügbar.',
  },
  dietMismatch: 'Nicht {{diet}}',
  included: 'inklusive',
  missing: 'Es fehlt noch: {{group}}',
  choose: 'Auswählen',
  soldOut:
    'Heute ausverkauft: {{names}}. Für einen anderen Tag kannst du bestellen.',
  price: 'Dein Preis',
  showSummary: 'Dein Preis: {{price}}, Details',
  basePrice: 'Basispreis',
  next: 'Weiter',
  add: 'Hinzufügen',
  unavailableTitle: 'Gerade keine Snacks',
  unavailableMessage:
    'In diesem Laden kannst du zurzeit keinen Snack zusammenstellen.',
};
