import { buildProject } from '../support/builders';
import { renderApp } from '../support/renderApp';

// A factory runs when its module is first evaluated, which for an eager import is before this file's own statements.
function mockRecordEvaluation(name) {
  (globalThis.evaluatedModuleNames ??= []).push(name);
  return {};
}

jest.mock('firebase/app', () => mockRecordEvaluation('firebase/app'));
jest.mock('firebase/auth', () => mockRecordEvaluation('firebase/auth'));
jest.mock('firebase/firestore', () => mockRecordEvaluation('firebase/firestore'));
jest.mock('jszip', () => mockRecordEvaluation('jszip'));
jest.mock('fflate', () => mockRecordEvaluation('fflate'));
jest.mock('@cantoo/pdf-lib', () => mockRecordEvaluation('pdf-lib'));
jest.mock('../../src/lib/voice/vocabulary/PhraseSet', () => mockRecordEvaluation('voice vocabulary'));

// These have no native module in Jest.
jest.mock('expo-speech-recognition', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

it('shows the first screen without evaluating the Firebase, zip, PDF or voice sorting code', async () => {
  await import('../../src/platform/phoneServices');

  await renderApp({ projects: [buildProject()] });

  expect(globalThis.evaluatedModuleNames).toBeUndefined();
});
