import { Platform, Vibration } from 'react-native';
import { AudioContext, AudioManager } from 'react-native-audio-api';

import { alarm } from './alarm';
import { hasAudioModule } from './audio-module';

jest.mock('./audio-module');
jest.mock('react-native-audio-api', () => ({
  AudioContext: jest.fn(),
  AudioManager: {
    setAudioSessionOptions: jest.fn(),
    setAudioSessionActivity: jest.fn(),
    observeAudioInterruptions: jest.fn(),
  },
}));

const BOTH = { sound: true, vibrate: true };
const SOUND = { duration: 4.5 };

let source;
let context;

const settle = () => jest.advanceTimersByTimeAsync(0);
const sessionChanges = () => AudioManager.setAudioSessionActivity.mock.calls.flat();

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.spyOn(Vibration, 'vibrate').mockImplementation(() => {});
  jest.spyOn(Vibration, 'cancel').mockImplementation(() => {});
  hasAudioModule.mockReturnValue(true);
  source = { connect: jest.fn(), start: jest.fn(), stop: jest.fn() };
  context = {
    currentTime: 2,
    destination: 'speaker',
    createBufferSource: () => source,
    decodeAudioData: jest.fn(async () => SOUND),
    resume: jest.fn(async () => {}),
    close: jest.fn(async () => {}),
  };
  AudioContext.mockImplementation(() => context);
});

afterEach(async () => {
  alarm.stop();
  await settle();
  jest.useRealTimers();
});

it('leaves the audio session alone until it rings', () => {
  alarm.prepare();
  expect(AudioContext).not.toHaveBeenCalled();
  expect(sessionChanges()).toEqual([]);
});

it('loops the sound for 15 seconds, over the mute switch and above ducked music', async () => {
  await alarm.start(BOTH);

  expect(source).toMatchObject({ buffer: SOUND, loop: true });
  expect(source.connect).toHaveBeenCalledWith('speaker');
  expect(source.start).toHaveBeenCalledWith(2);
  expect(source.stop).toHaveBeenCalledWith(17);
  expect(AudioManager.setAudioSessionOptions).toHaveBeenCalledWith(
    expect.objectContaining({ iosCategory: 'playback', iosOptions: ['duckOthers'] }),
  );
  expect(AudioManager.observeAudioInterruptions).toHaveBeenCalledWith('gainTransientMayDuck');
});

it('vibrates ten times, in the pattern that this phone reads', async () => {
  await alarm.start({ sound: false, vibrate: true });

  const gaps = Array(9).fill(Platform.OS === 'ios' ? 1500 : [800, 700]);
  const first = Platform.OS === 'ios' ? [0] : [0, 700];
  expect(Vibration.vibrate.mock.calls).toEqual([[[...first, ...gaps.flat()]]]);
  expect(AudioContext).not.toHaveBeenCalled();
});

it('does not vibrate when vibration is off', async () => {
  await alarm.start({ sound: true, vibrate: false });
  expect(Vibration.vibrate).not.toHaveBeenCalled();
});

it.each([
  ['when stopped', () => alarm.stop()],
  ['after 15 seconds', () => jest.advanceTimersByTime(15_000)],
])('falls silent and gives the music back %s', async (_, end) => {
  await alarm.start(BOTH);
  expect(context.close).not.toHaveBeenCalled();
  end();
  await settle();

  expect(context.close).toHaveBeenCalledTimes(1);
  expect(Vibration.cancel).toHaveBeenCalledTimes(1);
  expect(AudioManager.observeAudioInterruptions).toHaveBeenLastCalledWith(false);
  expect(sessionChanges()).toEqual([true, false]);
});

it('falls silent when stopped while the sound is still loading', async () => {
  const starting = alarm.start(BOTH);
  alarm.stop();
  await starting;
  expect(context.close).toHaveBeenCalledTimes(1);
});

it('ends one ring before the next takes the audio session', async () => {
  await alarm.start(BOTH);
  await alarm.start(BOTH);
  await settle();
  expect(sessionChanges()).toEqual([true, false, true]);
});

it('reports a sound that fails, releases the session and still vibrates', async () => {
  context.resume.mockRejectedValue(new Error('no output'));
  await expect(alarm.start(BOTH)).rejects.toThrow('no output');
  await settle();

  expect(sessionChanges()).toEqual([true, false]);
  expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
  expect(Vibration.cancel).not.toHaveBeenCalled();
});

it('only vibrates in a build without the audio module', async () => {
  hasAudioModule.mockReturnValue(false);
  await expect(alarm.start(BOTH)).rejects.toThrow('no audio module');

  expect(AudioContext).not.toHaveBeenCalled();
  expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
});
