import { matchesSearch } from './search';

it.each([
  'backerei',
  'Baeckerei',
  'BÄCKEREI',
  ' muller  bäck',
  'strasse',
  'erteig',
  '',
])('finds a text by "%s"', query => {
  expect(matchesSearch(query, 'Bäckerei Müller', 'Sauerteigstraße 1')).toBe(
    true,
  );
});

it.each([
  { query: 'Müller’s', text: "Müller's Backstube" },
  { query: "Müller's", text: 'Müller’s Backstube' },
  { query: 'Müllers', text: "Müller's Backstube" },
])('finds $text by $query', ({ query, text }) => {
  expect(matchesSearch(query, text)).toBe(true);
});

it('needs every word of the query', () => {
  expect(matchesSearch('Bäckerei Meyer', 'Bäckerei Müller')).toBe(false);
});
