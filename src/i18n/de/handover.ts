export const handover = {
  title: 'Übergabe',
  nextCode: 'Nächster Code',
  enterAgain: 'Neu eingeben',
  pickup: {
    tab: 'Abholcode',
    label: 'Abholcode eingeben',
    prompt: 'Frag nach dem Abholcode',
    hint: 'Nach dem sechsten Zeichen siehst du, welche Tüte dazugehört.',
    collected: 'Code stimmt · als abgeholt gebucht',
    delivered: 'Code stimmt · als geliefert gebucht',
    collectedWithoutCode: 'Ohne Code als abgeholt gebucht',
    notReady: 'Code stimmt · noch nicht bereit',
    unconfirmed: 'Vermutlich schon als abgeholt gebucht',
    unconfirmedHint:
      'Beim ersten Versuch brach die Verbindung ab. Frag nach dem Namen und such die Bestellung.',
    otherOrder: 'Achtung: Der Code gehört nicht zu Nr. {{number}}.',
    otherDay: 'Bestellt für {{time}}',
    alreadyPaid: 'Bereits bezahlt',
    completeSteps: 'Jetzt übergeben',
  },
  withoutCode: {
    open: 'Ohne Code übergeben',
    chooseTitle: 'Welche Bestellung?',
    noneReady:
      'Gerade ist keine Bestellung bereit. Tipp in der Liste zuerst auf „Bereit“.',
    title: 'Nr. {{number}} ohne Code übergeben?',
    message:
      'Frag nach dem Namen: {{name}}. Wir vermerken, dass kein Code gezeigt wurde.',
    confirm: 'Übergeben',
  },
  voucher: {
    tab: 'Gutschein',
    label: 'Gutscheincode eingeben',
    prompt: 'Frag nach dem Gutscheincode',
    hint: 'Du siehst zuerst die Prämie und löst sie danach ein.',
    valid: 'Gutschein ist gültig',
    validHint: 'Lös ihn ein und gib die Prämie heraus.',
    markUsed: 'Einlösen',
    used: 'Gutschein eingelöst',
    usedHint: 'Gib die Prämie jetzt heraus.',
    alreadyUsed: 'Schon eingelöst',
  },
};
