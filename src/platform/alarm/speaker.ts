import type * as AudioApi from 'react-native-audio-api';

import { hasAudioModule } from './audio-module';
import { loopSound } from './loop-sound';
import type { Speaker } from './speaker-contract';

/** Settles once the previous alarm has given the session back. */
let released: Promise<unknown> = Promise.resolve();

export const speaker: Speaker = {
  // A phone needs no touch first, and an open audio session would turn other apps' music down.
  prepare() {},

  async play(seconds) {
    if (!hasAudioModule()) throw new Error('This build has no audio module.');
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- see hasAudioModule
    const { AudioContext, AudioManager }: typeof AudioApi = require('react-native-audio-api');
    await released;

    // `playback` sounds with the mute switch on. Music is turned down, not stopped.
    AudioManager.setAudioSessionOptions({
      iosCategory: 'playback',
      iosMode: 'default',
      iosOptions: ['duckOthers'],
      iosAllowHaptics: true,
    });
    const context = new AudioContext();
    const release = (): void => {
      AudioManager.observeAudioInterruptions(false);
      released = context
        .close()
        .finally(() => AudioManager.setAudioSessionActivity(false))
        .catch(() => {});
    };

    try {
      const sound = await context.decodeAudioData(require('@assets/sounds/round_over.wav'));
      AudioManager.observeAudioInterruptions('gainTransientMayDuck');
      await AudioManager.setAudioSessionActivity(true);
      await context.resume();
      loopSound(context, sound, seconds);
    } catch (error) {
      release();
      throw error;
    }
    return release;
  },
};
