// Dependencies point one way: App → navigation → areas → components → store → api → services.
const areas = [
  'auth',
  'bonus',
  'cart',
  'menu',
  'operator',
  'orders',
  'profile',
  'shops',
  'staff',
];

const devImports = {
  regex: '^(\\.\\.?/)+dev/',
  message: 'Only tests may import dev/.',
};

const nativeImports = {
  regex:
    '^(@notifee/|@react-native-(firebase|community|async-storage)/|react-native-(config|keychain|localize|maps|webview)$)|/native/',
  message:
    'Use the Services interface. Only src/services/native/ may import this.',
};

const otherAreaScreens = {
  regex: `^(\\.\\./)+(${areas.join('|')})/(.+/)?screens/`,
  message: "An area may not import another area's screens.",
};

function forbidDirectories(directories) {
  return {
    regex: `^(\\.\\./)+(${directories.join('|')})(/|$)`,
    message: 'This import points to a higher layer.',
  };
}

function restrictImports(directories, patterns) {
  return {
    files: directories.map(directory => `src/${directory}/**/*.{ts,tsx}`),
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [devImports, ...patterns] },
      ],
    },
  };
}

const aboveAreas = ['App', 'navigation'];
const aboveComponents = [...aboveAreas, ...areas];
const aboveStore = [...aboveComponents, 'components'];
const aboveApi = [...aboveStore, 'store'];
const aboveServices = [...aboveApi, 'api'];

export const importRules = [
  restrictImports(['**'], [nativeImports]),
  restrictImports(areas, [
    nativeImports,
    otherAreaScreens,
    forbidDirectories(aboveAreas),
  ]),
  restrictImports(
    ['components'],
    [nativeImports, forbidDirectories(aboveComponents)],
  ),
  restrictImports(['store'], [nativeImports, forbidDirectories(aboveStore)]),
  restrictImports(
    ['api', 'i18n', 'theme'],
    [nativeImports, forbidDirectories(aboveApi)],
  ),
  restrictImports(
    ['services', 'types'],
    [nativeImports, forbidDirectories(aboveServices)],
  ),
  restrictImports(['services/native'], [forbidDirectories(aboveServices)]),
];
