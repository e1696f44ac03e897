import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import type { PageFile, PageFiles } from '../pages';

// The last four are the types under which file providers list an MHTML archive.
const MIME_TYPES = [
  'text/html',
  'multipart/related',
  'message/rfc822',
  'application/x-mimearchive',
  'application/octet-stream',
];

function toPageFile(file: File): PageFile {
  return {
    byteCount: file.size,
    // React Native's FormData reads a file from its URI; the DOM types do not describe that form.
    formPart: { uri: file.uri, name: 'page.html', type: 'text/html' } as unknown as Blob,
    remove: () => file.delete(),
  };
}

export const pageFiles: PageFiles = {
  async pickFile() {
    const { assets } = await getDocumentAsync({ type: MIME_TYPES, copyToCacheDirectory: true });
    return assets?.[0] ? toPageFile(new File(assets[0].uri)) : null;
  },
  createFile(html) {
    const file = new File(Paths.cache, `${randomUUID()}.html`);
    file.create();
    file.write(html);
    return toPageFile(file);
  },
};
