/** Gives "Müller’s", "Mueller's" and "mullers" the same spelling. */
function normalizeForSearch(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’‘]/g, '')
    .replace(/([aou])e/g, '$1')
    .replace(/ß/g, 'ss');
}

/** Reports whether every word of `query` occurs in one of `texts`. An empty query matches. */
export function matchesSearch(query: string, ...texts: string[]): boolean {
  const words = normalizeForSearch(query)
    .split(/[\s,.-]+/)
    .filter(Boolean);
  if (words.length === 0) {
    return true;
  }
  const text = texts.join(' ');
  // The literal spelling lets "erteig" match "Sauerteig", whose "ue" is no umlaut.
  const searchableText = `${normalizeForSearch(text)} ${text.toLowerCase()}`;
  return words.every(word => searchableText.includes(word));
}
