import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import packageLock from '../../package-lock.json';

const REPOSITORY_ROOT = path.join(__dirname, '../..');

function isNativePackage(directory) {
  return ['android', 'ios', 'ReactAndroid'].some((name) => existsSync(path.join(REPOSITORY_ROOT, directory, name)));
}

/** Returns the files whose path matches `pattern` in the local modules and the native production dependencies. */
export function findNativeModuleFiles(pattern) {
  const packageDirectories = Object.entries(packageLock.packages)
    .filter(([directory, { dev }]) => directory !== '' && !dev && isNativePackage(directory))
    .map(([directory]) => directory);

  return [...packageDirectories, 'modules']
    .map((directory) => path.join(REPOSITORY_ROOT, directory))
    .filter(existsSync)
    .flatMap((directory) => readdirSync(directory, { recursive: true }).map((file) => path.join(directory, file)))
    .filter((filePath) => pattern.test(filePath));
}
