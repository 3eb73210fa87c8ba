import { createReadStream, existsSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';

import { LOOPBACK_HOST, WEB_PORT, WEB_URL } from './addresses';
import { exportWebApp } from './export-web-app';

const CONTENT_TYPES: Record<string, string> = {
  '.html': 'text/html',
  '.js': 'text/javascript; charset=utf-8',
  '.wasm': 'application/wasm',
};

const outputDirectory = exportWebApp();

// `expo serve` has no fallback to index.html, which a deep link needs.
createServer((request, response) => {
  const requestedPath = path.join(outputDirectory, new URL(request.url ?? '/', WEB_URL).pathname);
  const isFile = path.extname(requestedPath) !== '' && existsSync(requestedPath);
  const filePath = isFile ? requestedPath : path.join(outputDirectory, 'index.html');
  response.setHeader('Content-Type', CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream');
  createReadStream(filePath).pipe(response);
}).listen(WEB_PORT, LOOPBACK_HOST);
