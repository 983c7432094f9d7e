// Extracts Europe/Berlin from moment-timezone, whose full data would add 700 kB to the app.
import { writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);
const { zones } = require('moment-timezone/data/packed/latest.json');
const packedZone = zones.find(zone => zone.startsWith('Europe/Berlin|'));

await writeFile(
  'src/i18n/generatedTimeZone.json',
  `${JSON.stringify({ packedZone }, null, 2)}\n`,
);
