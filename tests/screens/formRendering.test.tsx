import * as textModule from '../../src/components/ui/Text';
import * as textFieldModule from '../../src/components/ui/TextField';
import { buildPhotos, buildProject, buildSession } from '../support/builders';
import { openTimeline } from '../support/flows';
import { fillField, pressButton, renderApp } from '../support/renderApp';
import { createVoiceDevice, openVoiceCapture, openVoiceReview } from '../support/voiceFlows';

const project = buildProject();
const session = buildSession(project, { notes: 'Primed' });
const textSpy = jest.spyOn(textModule, 'Text');
const textFieldSpy = jest.spyOn(textFieldModule, 'TextField');

/** Types `text`, and returns the distinct texts and field labels that were rendered as a result. */
async function typeAndListRenders(label, text) {
  textSpy.mockClear();
  textFieldSpy.mockClear();
  await fillField(label, text);
  const labels = textFieldSpy.mock.calls.map(([props]) => props.label);
  return [...new Set([...labels, ...textSpy.mock.calls.map(([props]) => props.children)])];
}

describe('a keystroke in Session edit', () => {
  beforeEach(async () => {
    await renderApp({ projects: [project], sessions: [session], photos: buildPhotos(session, 2) });
    await openTimeline();
    await pressButton(/^Session 1,/);
  });

  it('renders only the notes', async () => {
    expect(await typeAndListRenders('Notes', 'Primed t')).toEqual(['Notes']);
  });

  it('renders only the duration', async () => {
    expect(await typeAndListRenders('Minutes', '5')).toEqual(['Hours', 'Minutes', 'Duration', 'h', 'min']);
  });
});

describe('a keystroke in Voice capture', () => {
  it('renders only the typed text', async () => {
    await openVoiceCapture(await createVoiceDevice({ projects: [project] }));
    await pressButton('Type instead');

    expect(await typeAndListRenders('How did the session go?', 'Sanded')).toEqual(['How did the session go?']);
  });

  it('renders only the sheet above the review', async () => {
    await openVoiceReview(await createVoiceDevice({ projects: [project] }));
    await pressButton('Add work');

    expect(await typeAndListRenders('What did you get done?', 'D')).toEqual([
      'What did you get done?',
      'Add work',
      'Add',
    ]);
  });
});
