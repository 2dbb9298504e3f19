import { screen } from '@testing-library/react-native';

import { buildMaterialUse, buildProject, buildSession } from '../support/builders';
import { renderApp } from '../support/renderApp';
import { enterQuery, openSearch } from '../support/searchFlows';

it('acceptance 11: on the free tier "walnut" matches titles, notes and materials, and the filters are locked', async () => {
  const project = buildProject({ title: 'Walnut riser' });
  const session = buildSession(project, { notes: 'Oiled the walnut top' });
  await renderApp({
    projects: [project],
    sessions: [session],
    materialUses: [buildMaterialUse(session, 'Walnut strip')],
  });

  await openSearch();
  await enterQuery('walnut');

  for (const name of [/^Walnut riser/, /^Oiled the walnut top/, /^Walnut strip/]) {
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  }
  for (const filterName of ['Date', 'Project', 'Has photos', 'Issue status', 'Material', 'Sort']) {
    expect(screen.getByRole('button', { name: `${filterName}, locked` })).toBeOnTheScreen();
  }
});
