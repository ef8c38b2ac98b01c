import type { AudioBuffer, AudioBufferSourceNode, AudioContext } from 'react-native-audio-api';

/** The audio thread ends the sound, so it stops on time even if JavaScript is suspended. */
export function loopSound(
  context: AudioContext,
  sound: AudioBuffer,
  seconds: number,
): AudioBufferSourceNode {
  const source = context.createBufferSource();
  source.buffer = sound;
  source.loop = true;
  source.connect(context.destination);
  source.start(context.currentTime);
  source.stop(context.currentTime + seconds);
  return source;
}
