import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { EXPO_ENVIRONMENT } from '../expo-environment';

/** The directory is deleted when the process exits. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'awwab-'));
  process.on('exit', () => rmSync(directory, { recursive: true }));
  return directory;
}

/** Runs the Expo CLI with release settings that are well-formed but belong to no real service. */
export function runExpo(expoArguments: string[], projectDirectory = '.'): void {
  const firebaseDirectory = createTemporaryDirectory();
  const settings = {
    API_URL: 'https://api.example.com',
    GOOGLE_SERVICES_JSON: path.join(firebaseDirectory, 'google-services.json'),
    GOOGLE_SERVICE_INFO_PLIST: path.join(firebaseDirectory, 'GoogleService-Info.plist'),
  };
  writeFileSync(settings.GOOGLE_SERVICES_JSON, '{}');
  writeFileSync(settings.GOOGLE_SERVICE_INFO_PLIST, '<plist version="1.0"><dict/></plist>');

  execFileSync('npx', ['expo', ...expoArguments], {
    cwd: projectDirectory,
    env: { ...EXPO_ENVIRONMENT, ...settings },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
