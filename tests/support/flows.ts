import { fillField, pressButton } from './renderApp';

export const openProject = (title = 'Spitfire') =>
  pressButton(new RegExp(`^${title}(?! ?Session (in progress|paused))`));

export const startSession = (title = 'Spitfire') => pressButton(`Start session on ${title}`);

export async function openTimeline(title) {
  await openProject(title);
  await pressButton('Timeline');
}

export async function chooseMenuItem(menuName, itemName) {
  await pressButton(menuName);
  await pressButton(itemName);
}

export async function addNote(text) {
  await fillField('Note', text);
  await pressButton('Add note');
}
