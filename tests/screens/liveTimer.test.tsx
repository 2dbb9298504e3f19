import { screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { HOUR_MS, MINUTE_MS } from '../../src/domain/time';
import { useRequiredContext } from '../../src/hooks/useRequiredContext';
import { buildProject } from '../support/builders';
import { addNote, startSession } from '../support/flows';
import {
  advanceClock,
  advanceTime,
  fillField,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
} from '../support/renderApp';
import { readStoredJournal } from '../support/testDevice';

// Every component that reads a store calls this hook, so its callers are the components that rendered.
jest.mock('../../src/hooks/useRequiredContext', () => ({
  useRequiredContext: jest.fn(jest.requireActual('../../src/hooks/useRequiredContext').useRequiredContext),
}));

const project = buildProject();
let device;

beforeEach(async () => {
  device = await renderApp({ projects: [project] });
  await startSession();
});

it('runs on through a kill', async () => {
  advanceClock(5 * MINUTE_MS);

  await restartApp(device, 35 * MINUTE_MS);

  expect(screen.getByRole('timer')).toHaveAccessibleName('40:00');
  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});

it('stays paused through a kill', async () => {
  advanceClock(3 * MINUTE_MS);
  await pressButton('Pause');

  await restartApp(device, 37 * MINUTE_MS);

  expect(screen.getByRole('timer')).toHaveAccessibleName('03:00');
  expect(screen.getByRole('button', { name: 'Continue' })).toBeOnTheScreen();
});

it('stores the duration every 10 seconds', async () => {
  await advanceTime(20_500);

  expect((await readStoredJournal(device)).getSessions(project.id)).toMatchObject([
    { state: 'draft', durationSec: 20 },
  ]);
});

it('renders only the time on a tick', async () => {
  await advanceTime(2000);
  const renderedComponents = new Set();
  const readContext = useRequiredContext.getMockImplementation();
  const recordRender = (...args) => {
    renderedComponents.add(new Error().stack.match(/src\/(?:components|screens|navigation)\/.*?(\w+)\.tsx/)[1]);
    return readContext(...args);
  };

  await useRequiredContext.withImplementation(recordRender, async () => advanceTime(1000));

  expect([...renderedComponents]).toEqual(['ElapsedTime']);
});

it('corrects the time', async () => {
  await pressButton(/00:00/);

  await fillField('Minutes', '45');
  await pressButton('Set time');

  expect(screen.getByRole('timer')).toHaveAccessibleName('45:00');
});

it('leads back to the session from the bar above the tabs', async () => {
  await pressButton('Minimize');

  await pressButton(/Session in progress/);

  expect(screen.getByRole('button', { name: 'Finish' })).toBeOnTheScreen();
});

it('moves the timer into the header while the keyboard is open', async () => {
  await pressButton('Minimize');

  await useKeyboardState.withImplementation(
    (selectValue) => selectValue({ isVisible: true, height: 260 }),
    async () => pressButton(/Session in progress/),
  );

  expect(screen.getByRole('timer')).toBeOnTheScreen();
  expect(screen.queryByText('Working')).toBeNull();
});

it('plays haptics on start, pause and Finish', async () => {
  await pressButton('Pause');
  await pressButton('Finish');

  expect(device.system.playedHaptics).toEqual(['impact', 'impact', 'success']);
});

it('remembers "Keep screen on" across launches', async () => {
  await pressButton('Session options');
  await pressControl('checkbox', 'Keep screen on');

  await restartApp(device);
  await pressButton(/Session in progress/);

  expect(device.system.isScreenKeptOn()).toBe(true);
});

describe('after 13 hours, with the last note at 1 h 10 min', () => {
  beforeEach(async () => {
    advanceClock(70 * MINUTE_MS);
    await addNote('Primed');
    await restartApp(device, 13 * HOUR_MS - 70 * MINUTE_MS);
    await pressButton(/Session in progress/);
  });

  it('ends at the last activity', async () => {
    await pressButton(/End at my last activity.*1 h 10 min/);

    expect(screen.getByRole('timer')).toHaveAccessibleName('1:10:00');
  });

  it('takes a typed time', async () => {
    await pressButton('Type the time');
    await fillField('Hours', '2');
    await pressButton('Set time');

    expect(screen.getByRole('timer')).toHaveAccessibleName('2:10:00');
  });

  it('keeps all of it without asking again', async () => {
    await pressButton(/Keep all of it.*13 h/);
    await advanceTime(11_000);

    expect(screen.getByRole('timer')).toHaveAccessibleName('13:00:11');
  });
});
