// What the web bundle leaves out. Metro keeps all that a library's index file names, and its
// tree shaking drops the SQLite worker.

/** The gesture library picks these up when it can, and works without them. */
const OPTIONAL_PACKAGES = ['react-native-reanimated', 'react-native-worklets'];

/** The names from these files are undefined on the web. Take a line out before you use one. */
const UNUSED_FILES = [
  /kysely\/dist\/dialect\/(mssql|mysql|pglite|postgres)\//,
  /kysely\/dist\/(migration\/|schema\/|plugin\/|.*-transformer\.js)/,
  /query-core\/.*\/(hydration|mutation(Observer)?|queriesObserver|streamedQuery)\.js/,
  /react-native-web\/dist\/.*\/(Animated)?(Flat|Section|Virtualized)List(\/index)?\.js/,
  /react-native-web\/dist\/exports\/(CheckBox|PanResponder|Picker|ProgressBar|Touchable\w*)\//,
  /react-native-svg\/lib\/module\/(xml|deprecated|lib\/extract\/transform(ToRn)?)\.js/,
  /react-i18next\/dist\/es\/(Icu)?Trans(WithoutContext)?\.js/,
  /expo-router\/build\/link\/(ExpoLink|elements)\.js/,
  /expo-router\/build\/views\/(Sitemap|Unmatched)\.js/,
  /expo-router\/build\/react-navigation\/elements\/(Badge|Button|PlatformPressable)\.js/,
  /expo-router\/build\/.*\/(BottomTabItem|Header(BackButton|Button|Title)?|toolbar\/.*)\.js/,
  /expo-sqlite\/build\/hooks\.js/,
  /expo\/devtools\.js/,
  /expo-crypto\/build\/aes\//,
];

exports.resolveForWeb = (context, name) => {
  const wanted = OPTIONAL_PACKAGES.includes(name)
    ? require.resolve('../src/platform/absent-module.js')
    : name;
  const resolved = context.resolveRequest(context, wanted, 'web');
  const path = resolved.filePath?.replaceAll('\\', '/') ?? '';
  return UNUSED_FILES.some((pattern) => pattern.test(path)) ? { type: 'empty' } : resolved;
};
