const softHyphen = '\u00ad';
const minPrefixLength = 15;
const foodNouns = [
  'aufschnitt',
  'braten',
  'brezel',
  'brot',
  'brötchen',
  'croissant',
  'fleisch',
  'käse',
  'kuchen',
  'salat',
  'schinken',
  'schnecke',
  'schnitzel',
  'semmel',
  'stange',
  'torte',
  'vollkorn',
  'wurst',
  'würstchen',
];
const nounPattern = new RegExp(
  `(?<=[a-zäöüß]{${minPrefixLength}})(${foodNouns.join('|')})`,
  'gi',
);

/**
 * Lets a very long German food name wrap between its nouns. iOS does not hyphenate, and would break
 * a word that is wider than its line at any letter.
 */
export function insertSoftHyphens(text: string): string {
  return text.replace(nounPattern, `${softHyphen}$1`);
}
