import { i18n } from '../../i18n';
import { parsePostcodes, validatePostcodes } from './parsePostcodes';

it.each([
  '40213,01067',
  '40213; 01067;',
  '40213\r\n01067',
  '40213\t01067',
  '40213 / 01067',
  '40213 Düsseldorf, D-01067 Dresden',
])('reads the postcodes in %j', text => {
  expect(parsePostcodes(text)).toEqual(['40213', '01067']);
});

it('drops a repeated postcode', () => {
  expect(parsePostcodes('40213 40213')).toEqual(['40213']);
});

it('names the entry that is no postcode', () => {
  expect(validatePostcodes('40213, 1067')).toContain('1067');
});

it('refuses a text without digits', () => {
  expect(validatePostcodes('Altstadt')).toBe(
    i18n.t('common.validation.postcode'),
  );
});

it('refuses more than 500 postcodes', () => {
  const postcodes = Array.from({ length: 501 }, (_, index) => 40000 + index);

  expect(validatePostcodes(postcodes.join(' '))).toBe(
    i18n.t('operator.branch.tooManyPostcodes', { maximum: 500 }),
  );
});
