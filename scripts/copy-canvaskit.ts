import { cpSync } from 'node:fs';

/** The browser build loads Skia's WebAssembly engine from the dev project's public directory. */
export function copyCanvasKit(): void {
  cpSync('node_modules/canvaskit-wasm/bin/full', 'dev/public', { recursive: true });
}
