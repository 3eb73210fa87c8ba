import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { copyCanvasKit } from '@/scripts/copy-canvaskit';
import { EXPO_ENVIRONMENT } from '@/scripts/expo-environment';

const OUTPUT_DIRECTORY = 'dev/dist';
const SOURCE_HASH_PATH = path.join(OUTPUT_DIRECTORY, 'source-hash.txt');
const SOURCE_DIRECTORIES = [
  'api',
  'app',
  'assets',
  'components',
  'constants',
  'data',
  'dev',
  'domain',
  'hooks',
  'modules',
  'navigation',
  'services',
  'store',
];
const UNBUNDLED_PATH_PATTERN = /^dev\/(dist|public|\.expo)\/|\.test\.tsx?$/;

/** Builds the dev app for the browser, unless its sources are unchanged, and returns the directory. */
export function exportWebApp(): string {
  const sourceHash = hashSources();
  if (!existsSync(SOURCE_HASH_PATH) || readFileSync(SOURCE_HASH_PATH, 'utf8') !== sourceHash) {
    copyCanvasKit();
    execFileSync(
      'npx',
      ['expo', 'export', '--platform', 'web', '--no-minify', '--output-dir', 'dist', 'dev'],
      { stdio: 'inherit', env: EXPO_ENVIRONMENT },
    );
    writeFileSync(SOURCE_HASH_PATH, sourceHash);
  }
  return OUTPUT_DIRECTORY;
}

function hashSources(): string {
  const sourcePaths = SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(directory, { recursive: true, encoding: 'utf8' }).map((name) => path.join(directory, name)),
  ).filter((sourcePath) => !UNBUNDLED_PATH_PATTERN.test(sourcePath) && statSync(sourcePath).isFile());

  const hash = createHash('sha256');
  for (const sourcePath of ['package-lock.json', ...sourcePaths]) {
    hash.update(sourcePath).update(readFileSync(sourcePath));
  }
  return hash.digest('hex');
}
