import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { FileExchange } from '../types';

const A4_SIZE_IN_POINTS = { width: 595, height: 842 };

const UNIFORM_TYPE_IDENTIFIERS = {
  'application/json': 'public.json',
  'text/csv': 'public.comma-separated-values-text',
  'application/pdf': 'com.adobe.pdf',
};

/** A file name may contain a team's name. These characters would make it a path or a URI, or are invalid on Android. */
const RESERVED_CHARACTER_PATTERN = /[/\\:*?"<>|%#]/g;

/** The previous share is deleted here and not after sharing, because Android's receiving app reads the file later. */
function prepareSharedFile(fileName: string): File {
  const directory = new Directory(Paths.cache, 'shared');
  if (directory.exists) directory.delete();
  directory.create();
  return new File(directory, fileName.replace(RESERVED_CHARACTER_PATTERN, '-'));
}

function openShareSheet(file: File, mimeType: keyof typeof UNIFORM_TYPE_IDENTIFIERS): Promise<void> {
  return shareAsync(file.uri, { mimeType, UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType] });
}

export const fileExchange: FileExchange = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  async shareFile({ fileName, mimeType, content }) {
    const file = prepareSharedFile(fileName);
    await file.write(content);
    await openShareSheet(file, mimeType);
  },

  async sharePdf({ fileName, html }) {
    const file = prepareSharedFile(fileName);
    const { uri } = await printToFileAsync({ html, ...A4_SIZE_IN_POINTS });
    await new File(uri).move(file);
    await openShareSheet(file, 'application/pdf');
  },

  async pickFile() {
    // Chat and storage apps label a JSON file in different ways, so a type filter would hide real backups.
    const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    if (result.canceled) return null;
    const file = new File(result.assets[0].uri);
    // Android's decoder keeps a byte order mark.
    return { byteCount: file.size, readText: async () => (await file.text()).replace(/^\uFEFF/, '') };
  },
};
