import { screen } from '@testing-library/react-native';

import { buildProject } from '../support/builders';
import { chooseMenuItem } from '../support/flows';
import { deferCameraResult, restartAfterChange } from '../support/recoveryFlows';
import { launchApp, pressButton, restartApp } from '../support/renderApp';
import { listFiles } from '../support/testDevice';
import { continueToReview, createVoiceDevice, openVoiceCapture, saveVoiceReview } from '../support/voiceFlows';

const project = buildProject();
let device;

beforeEach(async () => {
  device = await openVoiceCapture(await createVoiceDevice({ projects: [project] }));
});

it('shows the words of a killed recording without opening the microphone', async () => {
  const startRecognition = jest.spyOn(device.speechRecognizer, 'startRecognition');

  await restartApp(device);

  expect(screen.getByLabelText('How did the session go?')).toHaveDisplayValue('Sanded the hull.');
  expect(startRecognition).not.toHaveBeenCalled();
});

describe('the review after a kill', () => {
  beforeEach(async () => {
    await continueToReview();
    await chooseMenuItem('Options for Sanded the hull', 'Move to Next steps');
    await pressButton('Library');
    await screen.findByRole('button', { name: 'Photo 2' });
  });

  it('saves its edited lists', async () => {
    await restartApp(device);

    expect((await saveVoiceReview(device)).getNextSteps(project.id)).toMatchObject([{ text: 'Sanded the hull' }]);
  });

  it('adds the photo that the camera returns to its other photos, once', async () => {
    deferCameraResult(device);
    await pressButton('Camera');

    await restartApp(device);
    await restartApp(device);

    expect(screen.getByText('3 of 10')).toBeOnTheScreen();
  });

  it('leaves no file and does not reopen after Discard', async () => {
    await restartApp(device);

    await pressButton('Discard');
    await pressButton('Discard');
    await restartApp(device);

    expect(screen.getByRole('heading', { name: 'Projects' })).toBeOnTheScreen();
    expect(listFiles(device)).toEqual([]);
  });

  it('saves after a lapse', async () => {
    await screen.unmount();
    device.billing.setTier('lapsed');
    await launchApp(device);

    expect((await saveVoiceReview(device)).getSessions(project.id)).toHaveLength(1);
  });

  describe('and the deletion of its project', () => {
    beforeEach(() => restartAfterChange(device, ({ projectActions }) => projectActions.deleteProject(project.id)));

    it('restores the project on Save', async () => {
      expect((await saveVoiceReview(device)).getProjects()).toMatchObject([{ title: 'Spitfire' }]);
    });

    it('leads to Projects on Discard', async () => {
      await pressButton('Discard');
      await pressButton('Discard');

      expect(screen.getByRole('heading', { name: 'Start your first project' })).toBeOnTheScreen();
    });
  });
});
