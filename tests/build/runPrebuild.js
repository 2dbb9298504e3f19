const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const REPOSITORY_ROOT = path.join(__dirname, '../..');
const INPUT_PATHS = ['package.json', 'app.json', 'app.config.js', 'assets', 'modules', 'plugins', 'targets'];

/** Generates the native projects in a temporary copy of the app, and exposes its path as `PREBUILD_DIRECTORY`. */
module.exports = function runPrebuild() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'benchnote-prebuild-'));
  process.env.PREBUILD_DIRECTORY = directory;

  for (const inputPath of INPUT_PATHS) {
    const sourcePath = path.join(REPOSITORY_ROOT, inputPath);
    if (fs.existsSync(sourcePath)) fs.cpSync(sourcePath, path.join(directory, inputPath), { recursive: true });
  }
  fs.symlinkSync(path.join(REPOSITORY_ROOT, 'node_modules'), path.join(directory, 'node_modules'), 'junction');

  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: directory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
};
