import { Asset } from 'expo-asset';
import type { AudioBuffer, AudioContext } from 'react-native-audio-api';

import { loopSound } from './loop-sound';
import type { Speaker } from './speaker-contract';

/** A browser that wants a touch first leaves `resume` pending instead of rejecting it. */
const RESUME_TIMEOUT_MS = 2000;

interface Loaded {
  context: AudioContext;
  sound: AudioBuffer;
}

async function load(): Promise<Loaded> {
  // The library's entry point also loads its player controls, which need Reanimated.
  const library = await import('react-native-audio-api/lib/module/web-core/AudioContext.web');
  const context = new library.default();

  // Safari resumes only inside a touch, and suspends again after a call or a locked screen.
  const resumeOnTouch = (): void => {
    if (context.state !== 'running') context.resume().catch(() => {});
  };
  addEventListener('pointerup', resumeOnTouch, { capture: true });
  addEventListener('keydown', resumeOnTouch, { capture: true });

  const { uri } = Asset.fromModule(require('@assets/sounds/round_over.wav'));
  return { context, sound: await context.decodeAudioData(uri) };
}

let loading: Promise<Loaded> | undefined;

function loadOnce(): Promise<Loaded> {
  loading ??= load().catch((error: unknown) => {
    loading = undefined;
    throw error;
  });
  return loading;
}

function resume(context: AudioContext): Promise<void> {
  return new Promise((resolve, reject) => {
    setTimeout(() => reject(new Error('The browser did not allow sound.')), RESUME_TIMEOUT_MS);
    context.resume().then(resolve, reject);
  });
}

/** Safari alone has this. Its default session is silenced by the iPhone's mute switch. */
function setAudioSession(type: 'playback' | 'auto'): void {
  const { audioSession } = navigator as { audioSession?: { type: string } };
  if (audioSession) audioSession.type = type;
}

export const speaker: Speaker = {
  prepare() {
    // `play` tries again and reports the failure.
    loadOnce().catch(() => {});
  },

  async play(seconds) {
    const { context, sound } = await loadOnce();
    await resume(context);
    setAudioSession('playback');
    const source = loopSound(context, sound, seconds);
    return () => {
      source.stop();
      setAudioSession('auto');
    };
  },
};
