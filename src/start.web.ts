import '@expo/metro-runtime';
// Installs the loader behind `import()`.
import 'expo';
// SQLite starts on its own thread while the browser is still reading the rest of the app.
import './platform/storage/storage';
import './platform/offline/register';

// scripts/build-web.ts puts the rest into the page, so by then there is nothing left to fetch.
const start = (): Promise<unknown> => import('./web-root');
if (document.readyState === 'complete') void start();
else addEventListener('DOMContentLoaded', start);
