import { Appearance, TextInput } from 'react-native';

import { emulateTextSizing } from './emulate-text-sizing';

/** Supplies what the app's libraries expect of a phone. It must finish before they are imported. */
export async function prepareBrowser(): Promise<void> {
  // BottomSheetTextInput calls this, and react-native-web has only its deprecated name.
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

  // react-native-web has no override of the system's colour scheme.
  Object.assign(Appearance, { setColorScheme: () => undefined });

  // Hinting rounds glyph widths, so text would wrap differently than on a phone.
  document.head.insertAdjacentHTML('beforeend', '<style>* { text-rendering: geometricPrecision }</style>');

  // A browser lets Tab reach a transparent view, and a phone does not.
  document.head.insertAdjacentHTML(
    'beforeend',
    '<style>#lockable-content[aria-hidden="true"] { visibility: hidden }</style>',
  );

  if (globalThis.devFontScale) emulateTextSizing(globalThis.devFontScale);

  await loadScript('/canvaskit.js');
  Object.assign(globalThis, { CanvasKit: await CanvasKitInit({ locateFile: (fileName) => `/${fileName}` }) });
}

declare function CanvasKitInit(options: { locateFile: (fileName: string) => string }): Promise<unknown>;

function loadScript(src: string): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const onerror = (): void => reject(new Error(`${src} did not load; start the app with npm run dev`));
    document.head.append(Object.assign(document.createElement('script'), { src, onload: resolve, onerror }));
  });
}
