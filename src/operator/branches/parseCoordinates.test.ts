import { i18n } from '../../i18n';
import {
  formatCoordinates,
  parseCoordinates,
  validateCoordinates,
} from './parseCoordinates';

it.each([
  '51.22, 6.77',
  '51.22,6.77',
  '51,22 6,77',
  '51,22, 6,77',
  '51,22,6,77',
  '51,22;6,77',
  '51.22\t6.77',
  ' (51.22, 6.77) ',
  '51,22° N, 6,77° O',
  'N 51.22 E 6.77',
  `51°13'12.0"N 6°46'12.0"E`,
])('parses the coordinates %j', text => {
  expect(parseCoordinates(text)).toEqual({
    lat: expect.closeTo(51.22, 6),
    lng: expect.closeTo(6.77, 6),
  });
});

it('parses whole degrees that it has formatted', () => {
  expect(parseCoordinates(formatCoordinates({ lat: 51, lng: 7 }))).toEqual({
    lat: 51,
    lng: 7,
  });
});

it.each(['51,22', '51.22', 'Marktgasse 12', '51.22, 6.77, 3.5'])(
  'rejects %j, which is not a coordinate pair',
  text => {
    expect(validateCoordinates(text)).toBe(
      i18n.t('operator.branch.coordinatesInvalid'),
    );
  },
);

it('rejects a pair with the longitude first', () => {
  expect(validateCoordinates('6.77, 51.22')).toBe(
    i18n.t('operator.branch.coordinatesOutsideGermany'),
  );
});
