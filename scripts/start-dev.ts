import { type ChildProcess, spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { setTimeout } from 'node:timers/promises';

import { copyCanvasKit } from './copy-canvaskit';
import { EXPO_ENVIRONMENT } from './expo-environment';

const API_PORT = 8000;
const POLL_INTERVAL_MS = 200;

async function startDevelopment(): Promise<void> {
  if (!existsSync('server/.venv/bin/python')) {
    exitWithError('server/.venv is missing; run `poetry -C server install` first.');
  }
  if (await isApiPortServing()) {
    exitWithError(`Port ${API_PORT} is in use; stop the program that listens on it.`);
  }

  superviseProcess(
    spawn('.venv/bin/python', ['-m', 'dev'], { cwd: 'server', stdio: ['ignore', 'inherit', 'inherit'] }),
  );
  // Expo starts second, so that a database error is the last output.
  while (!(await isApiPortServing())) await setTimeout(POLL_INTERVAL_MS);

  copyCanvasKit();
  const expoArguments = [require.resolve('expo/bin/cli'), 'start', 'dev', ...process.argv.slice(2)];
  superviseProcess(spawn(process.execPath, expoArguments, { stdio: 'inherit', env: EXPO_ENVIRONMENT }));
}

function isApiPortServing(): Promise<boolean> {
  return fetch(`http://127.0.0.1:${API_PORT}/health`).then(
    () => true,
    () => false,
  );
}

/** The API, Expo and this script exit together. */
function superviseProcess(child: ChildProcess): void {
  child.on('exit', (exitCode) => process.exit(exitCode));
  process.on('exit', () => child.kill());
}

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit());
void startDevelopment();
