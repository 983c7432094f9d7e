import { i18n } from '../../i18n';
import type { Coordinates } from '../../services/types';

/** Decimal degrees, or degrees with minutes and seconds. */
const anglePattern =
  /(-?\d{1,3}(?:[.,]\d+|(?=\s*°)))\s*(?:°\s*(?:(\d+(?:[.,]\d+)?)['′’]\s*(?:(\d+(?:[.,]\d+)?)["″”“])?)?)?\s*/
    .source;
const pairPattern = new RegExp(
  `^\\(?(?:N\\s*)?${anglePattern}N?[\\s,;/]+(?:[EO]\\s*)?${anglePattern}[EO]?\\)?$`,
  'i',
);

function parseAngle(parts: (string | undefined)[]): number {
  const [degrees = 0, minutes = 0, seconds = 0] = parts.map((part = '0') =>
    Number(part.replace(',', '.')),
  );
  return degrees + minutes / 60 + seconds / 3600;
}

/** Parses a pair such as "51.22, 6.77", "51,22 6,77" or `51°13'12"N 6°46'12"E`. */
export function parseCoordinates(text: string): Coordinates | undefined {
  const match = pairPattern.exec(text.trim());
  return match
    ? { lat: parseAngle(match.slice(1, 4)), lng: parseAngle(match.slice(4, 7)) }
    : undefined;
}

export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(6)}, ${lng.toFixed(6)}`;
}

/** The bounding box is coarse: it only has to catch a swapped or mistyped pair. */
function isInGermany({ lat, lng }: Coordinates): boolean {
  return lat >= 47 && lat <= 55.5 && lng >= 5.5 && lng <= 15.5;
}

export function validateCoordinates(text: string): string | undefined {
  const coordinates = parseCoordinates(text);
  if (!coordinates) {
    return i18n.t('operator.branch.coordinatesInvalid');
  }
  return isInGermany(coordinates)
    ? undefined
    : i18n.t('operator.branch.coordinatesOutsideGermany');
}
