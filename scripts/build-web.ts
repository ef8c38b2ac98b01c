// Writes the web app to dist/, or to the folder given as the first argument.
// BASE_PATH=/life builds it for https://example.org/life/.
import { cpSync, globSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { basename, join, posix } from 'node:path';

import { runExpo } from './expo-cli';
import { routes } from './routes';
import { writeServiceWorker } from './service-worker';

const output = process.argv[2] ?? 'dist';
const page = join(output, 'index.html');

/** Empty, or with a leading slash and no trailing one, however it was typed. */
const basePath = posix.join('/', process.env.BASE_PATH ?? '', '/').slice(0, -1);

function rewrite(file: string, change: (text: string) => string): void {
  writeFileSync(file, change(readFileSync(file, 'utf8')));
}

/** Expo prefixes the links that it writes, but not those of public/index.html. */
function prefixPublicLinks(): void {
  rewrite(page, (html) =>
    html.replace(/href="(?=\/(manifest\.json|icons\/[^/]+)")/g, `$&${basePath}`),
  );
}

/** The page's own script would ask for this one only after it has run; see src/start.web.ts. */
function addRootScript(): void {
  const [script] = globSync('_expo/static/js/web/web-root-*.js', { cwd: output });
  if (!script) throw new Error('Expo wrote no chunk for src/web-root.tsx.');
  const tag = `<script src="${basePath}/_expo/static/js/web/${basename(script)}" defer></script>`;
  rewrite(page, (html) => html.replace('</body>', `${tag}$&`));
}

/** Git and several static hosts skip any folder called node_modules, and SQLite is in there. */
function renameLibraryAssets(): void {
  renameSync(join(output, 'assets/node_modules'), join(output, 'assets/libraries'));
  for (const script of globSync('_expo/**/*.js', { cwd: output })) {
    rewrite(join(output, script), (code) =>
      code.replaceAll('/assets/node_modules/', '/assets/libraries/'),
    );
  }
}

/** A plain static server has no fallback page, so each route gets a copy of its own. */
function writeRoutePages(): void {
  for (const route of routes()) cpSync(page, join(output, route, 'index.html'));
  cpSync(page, join(output, '404.html'));
}

runExpo(['export', '--platform', 'web', '--output-dir', output], { BASE_PATH: basePath });
rmSync(join(output, 'metadata.json'));
prefixPublicLinks();
addRootScript();
renameLibraryAssets();
writeRoutePages();
// Without this file, GitHub Pages leaves out the folder _expo.
writeFileSync(join(output, '.nojekyll'), '');
void writeServiceWorker(output);
