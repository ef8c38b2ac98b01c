// Where the web bundle departs from the installed libraries.

const REPLACED = {
  // The gesture library picks these two up when it can, and works without them.
  'react-native-reanimated': '../src/platform/absent-module.js',
  'react-native-worklets': '../src/platform/absent-module.js',
  './wa-sqlite/AccessHandlePoolVFS': '../src/platform/storage/reporting-file-pool.js',
};

/**
 * Metro keeps all that a library's index file names, and its tree shaking drops the SQLite worker.
 * The names from these files are undefined in the web build: take a line out before you use one.
 */
const UNUSED_FILES = [
  /kysely\/dist\/dialect\/(mssql|mysql|pglite|postgres)\//,
  /kysely\/dist\/(migration\/|schema\/|plugin\/|.*-transformer\.js)/,
  /query-core\/.*\/(hydration|mutation(Observer)?|queriesObserver|streamedQuery)\.js/,
  /react-native-web\/dist\/.*\/(Animated)?(Flat|Section|Virtualized)List(\/index)?\.js/,
  /react-native-web\/dist\/exports\/(CheckBox|PanResponder|Picker|ProgressBar|Touchable\w*)\//,
  /react-native-web\/dist\/exports\/(Button|Clipboard|ImageBackground|LayoutAnimation|Share)\//,
  /react-native-svg\/lib\/module\/(xml|deprecated|lib\/extract\/transform(ToRn)?)\.js/,
  /react-i18next\/dist\/es\/(Icu)?Trans(WithoutContext)?\.js/,
  /expo-router\/build\/link\/(ExpoLink|elements)\.js/,
  /expo-router\/build\/views\/(ErrorBoundary|Sitemap|Unmatched)\.js/,
  /expo-router\/build\/react-navigation\/elements\/(Badge|Button|PlatformPressable)\.js/,
  /expo-router\/build\/.*\/(BottomTabItem|Header(BackButton|Button|Title)?|toolbar\/.*)\.js/,
  /@radix-ui\//,
  /react-query\/.*\/use(Is|Mutation|Prefetch|Queries|Suspense)/,
  /expo-sqlite\/build\/hooks\.js/,
  /expo\/devtools\.js/,
  /expo-crypto\/build\/aes\//,
];

exports.resolveForWeb = (context, name) => {
  const wanted = Object.hasOwn(REPLACED, name) ? require.resolve(REPLACED[name]) : name;
  const resolved = context.resolveRequest(context, wanted, 'web');
  if (context.dev) return resolved;

  const path = resolved.filePath?.replaceAll('\\', '/') ?? '';
  return UNUSED_FILES.some((pattern) => pattern.test(path)) ? { type: 'empty' } : resolved;
};
