import { createVoiceRecorderStore } from './voiceRecorderStore';
import { createMemoryServices } from '../../dev/fakes/memoryServices';

let device;
let recorder;
let listener;
let task;

beforeEach(() => {
  jest.useFakeTimers();
  device = createMemoryServices();
  jest.spyOn(device.speechRecognizer, 'startRecognition').mockImplementation((_options, newListener) => {
    listener = newListener;
    task = { stop: jest.fn(), abort: jest.fn() };
    return task;
  });
  recorder = createVoiceRecorderStore(device, jest.fn());
});
afterEach(() => jest.useRealTimers());

function startSpeaking(text) {
  recorder.startRecording([]);
  listener.onStart();
  listener.onResult({ text, isFinal: false });
}

function expectEnd(endReason, finalText) {
  expect(recorder.state.getState()).toMatchObject({ status: 'idle', endReason, transcript: { finalText } });
}

it('includes the result that arrives after a stop', () => {
  startSpeaking('Primed the');

  recorder.stopRecording();
  listener.onResult({ text: 'Primed the hull', isFinal: true });
  listener.onEnd(null);

  expectEnd('stopped', 'Primed the hull');
});

it('keeps the interim text when the recognizer never answers a stop', () => {
  startSpeaking('Primed');

  recorder.stopRecording();
  jest.advanceTimersByTime(2000);

  expectEnd('stopped', 'Primed');
});

it('ignores an error that answers a stop', () => {
  startSpeaking('Primed');

  recorder.stopRecording();
  listener.onEnd('failed');

  expectEnd('stopped', 'Primed');
});

it.each([
  [null, 'interrupted'],
  ['failed', 'failed'],
])('keeps the interim text on an early end with the failure %s', (failure, expectedEndReason) => {
  startSpeaking('Primed');

  listener.onEnd(failure);

  expectEnd(expectedEndReason, 'Primed');
});

it('releases the microphone and keeps the text in the background', () => {
  startSpeaking('Primed');

  device.system.setAppState('background');

  expect(task.abort).toHaveBeenCalled();
  expectEnd('interrupted', 'Primed');
});

it('starts after a permission prompt that is reported as the background', () => {
  recorder.startRecording([]);

  device.system.setAppState('background');
  device.system.setAppState('foreground');
  listener.onStart();

  expect(recorder.state.getState().status).toBe('listening');
});

it('ends a recording that starts in the background', () => {
  recorder.startRecording([]);

  device.system.setAppState('background');
  listener.onStart();

  expectEnd('interrupted', '');
});

it('stops when the recordings total 180 seconds', () => {
  startSpeaking('Primed');
  jest.advanceTimersByTime(100_000);
  listener.onEnd(null);
  jest.advanceTimersByTime(600_000);
  startSpeaking('the hull');

  jest.advanceTimersByTime(79_000);
  expect(task.stop).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1000);
  listener.onEnd(null);

  expectEnd('timeLimit', 'Primed the hull');
});

it('does not start again after the time limit', () => {
  startSpeaking('Primed');
  jest.advanceTimersByTime(190_000);

  recorder.startRecording([]);

  expectEnd('timeLimit', 'Primed');
});

it('ends after 15 seconds without a word', () => {
  startSpeaking('');

  jest.advanceTimersByTime(17_000);

  expectEnd('silence', '');
});

it('keeps the screen on only while listening', () => {
  startSpeaking('Primed');
  expect(device.system.isScreenKeptOn()).toBe(true);

  recorder.interruptRecording();

  expect(device.system.isScreenKeptOn()).toBe(false);
});
