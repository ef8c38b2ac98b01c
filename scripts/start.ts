// Arguments go on to `expo start`: `npm start -- --dev-client` serves a development build.
import { runExpo } from './expo-cli';

const args = process.argv.slice(2);

// With expo-dev-client installed, the QR code would by default open a build that a newcomer lacks.
const target = args.includes('--dev-client') ? [] : ['--go'];

runExpo(['start', ...target, ...args]);
