import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Files } from './types';

const EXPORT_DIRECTORY_NAME = 'exports';

export const expoFiles: Files = {
  async pickFile() {
    // Banks' files often carry a wrong MIME type, so the server decides by content.
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return null;
    const { uri, name, size, mimeType = 'application/octet-stream' } = asset;
    return {
      name,
      sizeBytes: size,
      // React Native's FormData streams a file that is given by its URI.
      appendTo: (form, fieldName) =>
        form.append(fieldName, { uri, name, type: mimeType } as unknown as Blob),
      release: () => deleteIfPresent(new File(uri)),
    };
  },

  async shareJson(fileName, json) {
    const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName);
    file.create({ intermediates: true, overwrite: true });
    await file.write(json);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  deleteSharedFiles() {
    deleteIfPresent(new Directory(Paths.cache, EXPORT_DIRECTORY_NAME));
  },
};

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
