// Bundles for both phones, which catches imports and syntax that only a browser accepts.
import { runExpo } from './expo-cli';

// The Hermes compiler that comes from npm has no binary for Linux on Arm.
const canCompile = process.platform !== 'linux' || process.arch === 'x64';
const bytecode = canCompile ? [] : ['--no-bytecode'];

const platforms = ['--platform', 'ios', '--platform', 'android'];
runExpo(['export', ...platforms, '--output-dir', 'dist-native', ...bytecode]);
