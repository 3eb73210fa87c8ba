import { Asset } from 'expo-asset';
import { getDocumentAsync } from 'expo-document-picker';
import { captureRef } from 'react-native-view-shot';

import type { Files } from '@/services/files.service';

/** Downloads each shared file. A browser cannot write a PDF, so `sharePdf` downloads its HTML. */
export function createBrowserFiles(): Files {
  return {
    shareJson: async ({ fileName, json }) => downloadText(fileName, json),
    sharePdf: async ({ fileName, html }) => downloadText(`${fileName}.html`, html),
    shareViewImage: async ({ fileName, viewRef }) =>
      downloadUrl(fileName, await captureRef(viewRef, { format: 'png', result: 'data-uri' })),
    async readAssetAsBase64(assetModule) {
      const response = await fetch(Asset.fromModule(assetModule).uri);
      const bytes = new Uint8Array(await response.arrayBuffer());
      return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
    },
    async pickFile() {
      const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
      if (!file) return null;
      return {
        name: file.name,
        sizeBytes: file.size,
        appendTo: (formData, fieldName) => formData.append(fieldName, file),
        deleteCopy: () => undefined,
      };
    },
  };
}

function downloadText(fileName: string, text: string): void {
  downloadUrl(fileName, URL.createObjectURL(new Blob([text])));
}

function downloadUrl(fileName: string, url: string): void {
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
}
