import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppRegistry, NativeModules, PixelRatio, Platform } from 'react-native';

import { buildJournal, buildProject } from '../../../tests/support/builders';
import { buildWidgetSnapshot } from '../../domain/widgetSnapshot';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const WIDGET_INFO = { widgetName: 'ProjectWidget', widgetId: 7, width: 160, height: 160 };
const drawWidgetById = jest.fn();

// The library selects its native module when it is loaded.
jest.replaceProperty(Platform, 'OS', 'android');
NativeModules.AndroidWidget = {
  drawWidgetById,
  getWidgetInfo: async (widgetName) => (widgetName === WIDGET_INFO.widgetName ? [WIDGET_INFO] : []),
};
const { androidWidgetPublisher, registerAndroidWidgetTask } = jest.requireActual('./androidWidgetPublisher');

const publishProject = (overrides) =>
  androidWidgetPublisher.publishSnapshot(
    JSON.stringify(buildWidgetSnapshot(buildJournal({ projects: [buildProject(overrides)] }))),
  );

async function runWidgetAddedTask() {
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  registerAndroidWidgetTask();
  const [, getTask] = registerHeadlessTask.mock.lastCall;
  await getTask()({ ...WIDGET_INFO, widgetAction: 'WIDGET_ADDED' });
}

const getDrawnWidget = () => drawWidgetById.mock.lastCall[0];
const getTexts = ({ children }) => children.flatMap(({ props }) => props.text ?? []);

beforeEach(async () => {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(1);
  drawWidgetById.mockClear();
  await AsyncStorage.clear();
});

it('draws the title and the next step', async () => {
  await publishProject({ nextStep: 'Matt coat' });

  expect(getTexts(getDrawnWidget().light)).toEqual(['Spitfire', 'Next step', 'Matt coat']);
});

it('draws a prompt for a project without a next step', async () => {
  await publishProject();

  expect(getTexts(getDrawnWidget().light)).toContain('What comes next?');
});

it('draws both color schemes', async () => {
  await publishProject();

  expect(getDrawnWidget()).toMatchObject({
    light: { props: { backgroundColor: '#FFFFFF' } },
    dark: { props: { backgroundColor: '#101010' } },
  });
});

it('applies the font scale once', async () => {
  PixelRatio.getFontScale.mockReturnValue(1.25);

  await publishProject();

  const textWidgets = getDrawnWidget().light.children.filter(({ type }) => type === 'TextWidget');
  expect(textWidgets.map(({ props }) => props)).toMatchObject([
    { fontSize: 18.75, allowFontScaling: false },
    { fontSize: 13.75, allowFontScaling: false },
    { fontSize: 15, allowFontScaling: false },
  ]);
});

it('opens the link of the project on a tap', async () => {
  await publishProject({ id: 'a1' });

  expect(getDrawnWidget().light.props).toMatchObject({
    clickAction: 'OPEN_URI',
    clickActionData: { uri: 'benchnote://projects/a1' },
  });
});

it('draws the stored snapshot in the headless task', async () => {
  await publishProject();
  drawWidgetById.mockClear();

  await runWidgetAddedTask();

  expect(getTexts(getDrawnWidget().light)).toContain('Spitfire');
});

it('draws the empty state before the first launch', async () => {
  await runWidgetAddedTask();

  expect(getTexts(getDrawnWidget().light)).toEqual(['Start your first project']);
});
