import { screen } from '@testing-library/react-native';

import { buildProject, buildSession } from '../support/builders';
import { openLink } from '../support/links';
import { renderApp } from '../support/renderApp';

it('acceptance 12: tapping the widget opens Resume for the project that it shows', async () => {
  const spitfire = buildProject();
  const device = await renderApp({
    projects: [buildProject({ title: 'Tote' }), spitfire],
    sessions: [buildSession(spitfire, { notes: 'Masked the canopy' })],
  });
  const { lastProject } = JSON.parse(await device.widgetPublisher.readSnapshot());

  await openLink(device, lastProject.openUrl);

  expect(lastProject.title).toBe('Spitfire');
  expect(screen.getByRole('heading', { name: 'Spitfire' })).toBeOnTheScreen();
  expect(screen.getByText('Masked the canopy')).toBeOnTheScreen();
});
