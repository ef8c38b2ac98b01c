// Arguments go on to `expo start`: `npm start -- --dev-client` serves a development build.
import { runExpo } from './expo-cli';

const args = process.argv.slice(2);

// With expo-dev-client installed, the QR code would by default open a build that a newcomer lacks.
const target = args.includes('--dev-client') ? [] : ['--go'];

// Headless mode hides the QR code and the key commands, which a person at a terminal needs.
const headless = process.stdout.isTTY ? '0' : '1';

runExpo(['start', ...target, ...args], { EXPO_UNSTABLE_HEADLESS: headless });
