export const cart = {
  addRefused: {
    offline: 'Offline kannst du deinen Warenkorb nicht ändern.',
    lineCount: 'Dein Warenkorb ist voll: Er fasst höchstens 30 Positionen.',
    quantity: 'Mehr als 99 Stück pro Position gehen nicht.',
  },
  otherBranch: {
    title: 'Neuen Warenkorb anfangen?',
    message:
      'In deinem Warenkorb liegt schon etwas von {{previousName}}. Wenn du bei {{nextName}} bestellst, leeren wir ihn.',
    confirm: 'Neu anfangen',
    cancel: 'Warenkorb behalten',
  },
};
