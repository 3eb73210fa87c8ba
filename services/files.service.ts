import { Asset } from 'expo-asset';
import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync, type SharingOptions } from 'expo-sharing';
import type { RefObject } from 'react';
import { Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

export interface PickedFile {
  name: string;
  sizeBytes: number;
  appendTo(formData: FormData, fieldName: string): void;
  /** Deletes the app's temporary copy, not the original. */
  deleteCopy(): void;
}

/** Each `share` method writes a temporary file, opens the share sheet and then deletes the file. */
export interface Files {
  shareJson(options: { fileName: string; json: string }): Promise<void>;
  /** `width` and `height` are the page size in points. */
  sharePdf(options: { fileName: string; html: string; width: number; height: number }): Promise<void>;
  /** Shares a PNG. Android captures only a view that has `collapsable={false}`. */
  shareViewImage(options: { fileName: string; viewRef: RefObject<View | null> }): Promise<void>;
  /** Resolves to `null` when the picker is cancelled. */
  pickFile(): Promise<PickedFile | null>;
  /** `assetModule` is the result of importing a bundled file, such as a font. */
  readAssetAsBase64(assetModule: number): Promise<string>;
}

// Android closes the share sheet before the receiving app has read the file.
const DELETION_DELAY_MS = Platform.OS === 'android' ? 120_000 : 0;

export function createFiles(): Files {
  // A file remains when the process ended while it was being shared or uploaded.
  deleteIfExists(getTemporaryDirectory());
  return {
    async shareJson({ fileName, json }) {
      const file = createTemporaryPath(fileName);
      file.write(json);
      await shareAndDelete(file, { mimeType: 'application/json', UTI: 'public.json' });
    },
    async sharePdf({ fileName, ...printOptions }) {
      // Without textZoom, Android applies the system's font scale to the page.
      const { uri } = await printToFileAsync({ ...printOptions, textZoom: 100 });
      const file = await moveToTemporaryPath(uri, fileName);
      await shareAndDelete(file, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
    },
    async shareViewImage({ fileName, viewRef }) {
      const base64 = await captureRef(viewRef, { format: 'png', result: 'base64' });
      const file = createTemporaryPath(fileName);
      file.write(base64, { encoding: 'base64' });
      await shareAndDelete(file, { mimeType: 'image/png', UTI: 'public.png' });
    },
    pickFile,
    async readAssetAsBase64(assetModule) {
      const { localUri, uri } = await Asset.fromModule(assetModule).downloadAsync();
      return new File(localUri ?? uri).base64();
    },
  };
}

async function pickFile(): Promise<PickedFile | null> {
  // No type filter: Android's storage providers report a JSON file under various MIME types.
  const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
  if (!asset) return null;
  const file = await moveToTemporaryPath(asset.uri, 'upload');
  const formPart = { uri: file.uri, name: asset.name, type: 'application/octet-stream' };
  return {
    name: asset.name,
    sizeBytes: file.size,
    // React Native's FormData takes this descriptor where the DOM types require a Blob.
    appendTo: (formData, fieldName) => formData.append(fieldName, formPart as unknown as Blob),
    deleteCopy: () => deleteIfExists(file.parentDirectory),
  };
}

async function shareAndDelete(file: File, options: SharingOptions): Promise<void> {
  try {
    await shareAsync(file.uri, options);
  } finally {
    setTimeout(() => deleteIfExists(file.parentDirectory), DELETION_DELAY_MS);
  }
}

function getTemporaryDirectory(): Directory {
  return new Directory(Paths.cache, 'temporary');
}

/** Each file has its own directory, so a delayed deletion cannot remove a newer file of that name. */
function createTemporaryPath(fileName: string): File {
  const directory = new Directory(getTemporaryDirectory(), randomUUID());
  directory.create({ intermediates: true });
  return new File(directory, fileName);
}

async function moveToTemporaryPath(sourceUri: string, fileName: string): Promise<File> {
  const destination = createTemporaryPath(fileName);
  await new File(sourceUri).move(destination);
  return destination;
}

function deleteIfExists(directory: Directory): void {
  if (directory.exists) directory.delete();
}
