import { i18n } from '../../i18n';
import { parsePostcodes, validatePostcodes } from './parsePostcodes';

it.each([
  '40213,01067',
  '40213; 01067;',
  '40213\r\n01067',
  '40213\t01067',
  '40213 / 01067',
  '40213 Düsseldorf, D-01067 Dresden',
])('parses the postcodes in %j', text => {
  expect(parsePostcodes(text)).toEqual(['40213', '01067']);
});

it.each([
  '01067-01069',
  '01067 – 01069',
  '01067\u00a0—\u00a001069',
  '01067 bis 01069',
  '01069-01067',
])('expands the range %j', text => {
  expect(parsePostcodes(text)).toEqual(['01067', '01068', '01069']);
});

it('does not parse the dashes of a bulleted list as a range', () => {
  expect(parsePostcodes('- 40210\n- 40215')).toEqual(['40210', '40215']);
});

it('drops a repeated postcode', () => {
  expect(parsePostcodes('40213 40213')).toEqual(['40213']);
});

it('names an invalid postcode', () => {
  expect(validatePostcodes('40213, 1067')).toContain('1067');
});

it('rejects a text without digits', () => {
  expect(validatePostcodes('Altstadt')).toBe(
    i18n.t('common.validation.postcode'),
  );
});

it('rejects more than 500 postcodes', () => {
  const postcodes = Array.from({ length: 501 }, (_, index) => 40000 + index);

  expect(validatePostcodes(postcodes.join(' '))).toBe(
    i18n.t('operator.branch.tooManyPostcodes', { maximum: 500 }),
  );
});
