import { TurboModuleRegistry } from 'react-native';

/**
 * Expo Go lacks the audio library's native half, and importing the library there throws an error
 * that Metro treats as fatal even inside try/catch. Ask this first.
 */
export function hasAudioModule(): boolean {
  return TurboModuleRegistry.get('AudioAPIModule') != null;
}
