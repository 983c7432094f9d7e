import { insertSoftHyphens } from './hyphenation';

it('lets a very long name wrap between its nouns', () => {
  expect(insertSoftHyphens('Sonnenblumenkernvollkornbrötchen')).toBe(
    'Sonnenblumenkern\u00advollkorn\u00adbrötchen',
  );
});

it('leaves words of ordinary length whole', () => {
  const text = 'Dinkelvollkornbrot mit Leberwurst';

  expect(insertSoftHyphens(text)).toBe(text);
});
