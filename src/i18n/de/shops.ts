export const shops = {
  townPicker: {
    title: 'Wo kaufst du ein?',
    search: 'Ort suchen',
    branchCount_zero: 'Noch kein Partner',
    branchCount_one: '{{count}} Laden',
    branchCount_other: '{{count}} Läden',
    emptyTitle: 'Hier sind wir noch nicht',
    emptyMessage: 'Frischweg gibt es bisher nur in ausgewählten Orten.',
    showAll: 'Alle Orte zeigen',
  },
};
