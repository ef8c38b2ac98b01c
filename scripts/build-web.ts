// Writes the web app to dist/, or to the folder given as the first argument.
import { cpSync, globSync } from 'node:fs';
import { join, sep } from 'node:path';

import { OFFLINE, runExpo } from './expo-cli';

const output = process.argv[2] ?? 'dist';

/** `(tabs)/stats.tsx` is the route `stats`. */
function routes(): string[] {
  return globSync('**/*.tsx', { cwd: 'src/app' })
    .filter((file) => !/(^|[\\/])[_+]|\.test\./.test(file))
    .map((file) => file.replace(/(\.web)?\.tsx$/, '').split(sep))
    .map((segments) => segments.filter((name) => name !== 'index' && !name.startsWith('(')))
    .map((segments) => segments.join('/'))
    .filter((route) => route !== '');
}

/** A plain static server has no fallback page, so each route gets a copy of its own. */
function writeRoutePages(): void {
  for (const route of routes()) {
    cpSync(join(output, 'index.html'), join(output, route, 'index.html'));
  }
}

runExpo(['export', '--platform', 'web', '--output-dir', output], OFFLINE);
writeRoutePages();
