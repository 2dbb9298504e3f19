import { readFileSync } from 'node:fs';
import path from 'node:path';

export const getGeneratedPath = (relativePath) => path.join(process.env.PREBUILD_DIRECTORY, relativePath);

export const readGeneratedFile = (relativePath) => readFileSync(getGeneratedPath(relativePath), 'utf8');
