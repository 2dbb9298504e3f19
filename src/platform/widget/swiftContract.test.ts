import { readFileSync } from 'node:fs';
import path from 'node:path';

import extendConfig from '../../../app.config';
import appJson from '../../../app.json';
import getTargetConfig from '../../../targets/widget/expo-target.config';
import { buildJournal, buildProject } from '../../../tests/support/builders';
import { DARK_COLORS, LIGHT_COLORS, PRIMARY_GRADIENT } from '../../constants/colors';
import { PROJECTS_URL } from '../../domain/links';
import { buildWidgetSnapshot, EMPTY_WIDGET_SNAPSHOT, NEXT_STEP_PROMPT } from '../../domain/widgetSnapshot';

const readWidgetSource = (fileName) => readFileSync(path.join(__dirname, '../../../targets/widget', fileName), 'utf8');
const snapshotSource = readWidgetSource('_shared/WidgetSnapshot.swift');

/** Returns the [name, type] pairs of the stored properties of a Swift struct. */
function getStructFields(structName) {
  const [, body] = new RegExp(`struct ${structName}: Decodable \\{([^}]*)\\}`).exec(snapshotSource);
  return [...body.matchAll(/let (\w+): (\S+)/g)].map(([, name, type]) => [name, type]);
}

/** Returns a matcher for the JSON that decodes to `swiftType`. `value` selects the case of optionals and array lengths. */
function buildMatcher(swiftType, value) {
  if (swiftType.endsWith('?')) return value === null ? null : buildMatcher(swiftType.slice(0, -1), value);
  if (swiftType.startsWith('[')) return value.map((element) => buildMatcher(swiftType.slice(1, -1), element));
  if (swiftType === 'String') return expect.any(String);
  if (swiftType === 'URL') return expect.stringMatching(/^benchnote:\/\/[\w/-]+$/);
  return Object.fromEntries(getStructFields(swiftType).map(([name, type]) => [name, buildMatcher(type, value[name])]));
}

it.each([
  ['no project', []],
  ['a next step', [buildProject({ nextStep: 'Matt coat' })]],
  ['no next step', [buildProject()]],
  ['an archived project', [buildProject({ status: 'archived' })]],
])('a snapshot with %s has exactly the fields and types of the Swift structs', (_, projects) => {
  const snapshot = buildWidgetSnapshot(buildJournal({ projects }));

  expect(snapshot).toEqual(buildMatcher('WidgetSnapshot', snapshot));
});

it.each([
  ['_shared/WidgetSnapshot.swift', PROJECTS_URL],
  ['_shared/WidgetSnapshot.swift', EMPTY_WIDGET_SNAPSHOT.emptyTitle],
  ['SmallWidgetView.swift', NEXT_STEP_PROMPT],
])('%s repeats the constant "%s"', (fileName, constant) => {
  expect(readWidgetSource(fileName)).toContain(`"${constant}"`);
});

it('the widget target has the colors of the app', () => {
  const getToken = (name) => ({ light: LIGHT_COLORS[name], dark: DARK_COLORS[name] });

  expect(getTargetConfig(appJson.expo).colors).toEqual({
    $accent: getToken('accent'),
    $widgetBackground: getToken('sheet'),
    accentTint: getToken('accent-tint'),
    muted: getToken('muted'),
    gradientStart: PRIMARY_GRADIENT.colors[0],
    gradientEnd: PRIMARY_GRADIENT.colors[2],
  });
});

it('ios.buildNumber, which versions the widget target, is the build number from EAS', () => {
  const environment = jest.replaceProperty(process, 'env', { EAS_BUILD_IOS_BUILD_NUMBER: '42' });
  const { ios } = extendConfig({ config: appJson.expo });
  environment.restore();

  expect(ios.buildNumber).toBe('42');
});

describe('iosWidgetPublisher', () => {
  const nativeModule = { setString: jest.fn(), reloadWidget: jest.fn() };

  beforeAll(async () => {
    globalThis.expo = { modules: { ExtensionStorage: nativeModule } };
    const { iosWidgetPublisher } = await import('./iosWidgetPublisher');
    await iosWidgetPublisher.publishSnapshot('{}');
  });

  it('writes to the App Group and key that Swift reads', () => {
    const [, appGroup, key] = /suiteName: "(.+?)"\)\?\.string\(forKey: "(.+?)"/.exec(snapshotSource);

    expect(nativeModule.setString).toHaveBeenCalledWith(key, '{}', appGroup);
  });

  it('reloads the widgets', () => {
    expect(nativeModule.reloadWidget).toHaveBeenCalledTimes(1);
  });
});
