import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory, runExpo } from './run-expo';

const MAX_ANDROID_EXPORT_BYTES = 11_500_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|testing|e2e)\//;

interface PlatformExport {
  bundle: string;
  assets: { path: string }[];
}

const outputDirectory = createTemporaryDirectory();

function readOutputJson<Content>(fileName: string): Content {
  return JSON.parse(readFileSync(path.join(outputDirectory, fileName), 'utf8'));
}

function assertNoDevelopmentSources({ bundle }: PlatformExport): void {
  const { sources } = readOutputJson<{ sources: string[] }>(`${bundle}.map`);
  assert(sources.includes('/index.ts'), `${bundle}.map lacks /index.ts; its path format has changed`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  assert.deepEqual(developmentSources, [], `${bundle} contains ${developmentSources.join(', ')}`);
}

function measureExportBytes({ bundle, assets }: PlatformExport): number {
  const fileNames = new Set([bundle, ...assets.map((asset) => asset.path)]);
  return [...fileNames].reduce((total, name) => total + statSync(path.join(outputDirectory, name)).size, 0);
}

runExpo(['export', '-p', 'android', '-p', 'ios', '--source-maps', '--output-dir', outputDirectory]);
const { fileMetadata } = readOutputJson<{ fileMetadata: Record<'android' | 'ios', PlatformExport> }>(
  'metadata.json',
);

for (const platform of ['android', 'ios'] as const) {
  assertNoDevelopmentSources(fileMetadata[platform]);
  const sizeMb = (measureExportBytes(fileMetadata[platform]) / 1e6).toFixed(2);
  console.log(`${platform}: ${sizeMb} MB of bytecode and assets, and no development code`);
}
assert(
  measureExportBytes(fileMetadata.android) <= MAX_ANDROID_EXPORT_BYTES,
  `The Android export exceeds ${MAX_ANDROID_EXPORT_BYTES} bytes`,
);
