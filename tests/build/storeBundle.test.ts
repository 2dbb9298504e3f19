import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const MAX_BUNDLE_BYTE_COUNT = 7_000_000;
const ANALYTICS_PACKAGE =
  /node_modules\/(@[^/]+\/)?[^/]*(analytics|crashlytics|sentry|bugsnag|amplitude|segment|mixpanel|posthog|insights)/;

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'benchnote-export-'));
const readJson = (filePath) => JSON.parse(readFileSync(filePath, 'utf8'));

beforeAll(() => {
  // With --source-maps, Hermes moves debug information out of the bytecode, as it does in the store builds.
  const args = [
    'export',
    '--platform',
    'ios',
    '--platform',
    'android',
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    env: {
      ...process.env,
      NODE_ENV: 'production',
      JEST_WORKER_ID: undefined,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
    stdio: 'pipe',
  });
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe.each(['ios', 'android'])('the %s store bundle', (platform) => {
  const getBundlePath = () =>
    path.join(outputDirectory, readJson(path.join(outputDirectory, 'metadata.json')).fileMetadata[platform].bundle);
  const getSourcePaths = () => readJson(`${getBundlePath()}.map`).sources;

  it('takes its own code from the entry point and src/ only', () => {
    const ownPaths = getSourcePaths().filter((sourcePath) => /^\/(?!node_modules\/)/.test(sourcePath));

    expect(new Set(ownPaths.map((sourcePath) => sourcePath.split('/')[1]))).toEqual(new Set(['index.ts', 'src']));
  });

  it('contains no analytics or crash reporting package', () => {
    expect(getSourcePaths().filter((sourcePath) => ANALYTICS_PACKAGE.test(sourcePath))).toEqual([]);
  });

  it('is smaller than 7 MB of Hermes bytecode', () => {
    expect(statSync(getBundlePath()).size).toBeLessThan(MAX_BUNDLE_BYTE_COUNT);
  });
});
