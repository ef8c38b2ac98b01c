import { globSync } from 'node:fs';
import { sep } from 'node:path';

/** Every route but Home. The file `(tabs)/stats.tsx` is the route `stats`. */
export function routes(): string[] {
  return globSync('**/*.tsx', { cwd: 'src/app' })
    .map((file) => file.replace(/(\.web)?\.tsx$/, '').split(sep))
    .filter((segments) => !segments.some((name) => /^[_+]/.test(name)))
    .map((segments) => segments.filter((name) => name !== 'index' && !name.startsWith('(')))
    .map((segments) => segments.join('/'))
    .filter((route) => route !== '');
}
