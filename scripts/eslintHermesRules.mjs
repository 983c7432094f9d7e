// Forbids APIs that Node or Chromium provides and the phone lacks, so no test would fail on them.
// The lists match Hermes 250829098.0.17 with the polyfills that index.js imports.

const missingGlobals = [
  'Atomics',
  'BroadcastChannel',
  'FinalizationRegistry',
  'Iterator',
  'ReadableStream',
  'SharedArrayBuffer',
  'Temporal',
  'WebAssembly',
  'document',
  'localStorage',
  'sessionStorage',
];

const missingStaticProperties = {
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  Map: ['groupBy'],
  Object: ['groupBy'],
  Promise: ['try'],
  crypto: ['randomUUID', 'subtle'],
};

// Intl.NumberFormat has formatToParts on Android only.
const missingMethods = [
  'formatRange',
  'formatRangeToParts',
  'formatToParts',
  'toSorted',
];

const message = 'Hermes does not implement it.';

export const hermesRules = {
  name: 'frischweg/hermes',
  files: ['App.tsx', 'src/**/*.{ts,tsx}'],
  ignores: ['**/*.test.{ts,tsx}'],
  rules: {
    'no-restricted-globals': [
      'error',
      ...missingGlobals.map(name => ({ name, message })),
      {
        name: 'fetch',
        message: "Expo's fetch needs ReadableStream. Use the API client.",
      },
    ],
    'no-restricted-properties': [
      'error',
      ...Object.entries(missingStaticProperties).flatMap(
        ([object, properties]) =>
          properties.map(property => ({ object, property, message })),
      ),
      ...missingMethods.map(property => ({ property, message })),
      {
        object: 'Linking',
        property: 'canOpenURL',
        message:
          'The native projects declare no URL queries. Call openURL and handle its rejection.',
      },
    ],
  },
};
