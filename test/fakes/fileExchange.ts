import type { FileExchange, PickedFile } from '@/services/types';

export interface FakeFileExchange extends FileExchange {
  sharedTexts: string[];
  sharedFiles: Parameters<FileExchange['shareFile']>[0][];
  sharedPdfs: Parameters<FileExchange['sharePdf']>[0][];
  /** While set, every share rejects with it. */
  shareError: Error | null;
  /** The result of `pickFile`; null, as when the coach cancels, at first. */
  pickedFile: PickedFile | null;
  /** Makes `pickFile` return a UTF-8 file that holds `content`. */
  setPickedText(content: string): void;
}

export function createFakeFileExchange(): FakeFileExchange {
  async function recordShare<Item>(items: Item[], item: Item): Promise<void> {
    if (files.shareError) throw files.shareError;
    items.push(item);
  }

  const files: FakeFileExchange = {
    sharedTexts: [],
    sharedFiles: [],
    sharedPdfs: [],
    shareError: null,
    pickedFile: null,
    setPickedText(content) {
      const bytes = new TextEncoder().encode(content);
      files.pickedFile = { byteCount: bytes.length, readText: async () => new TextDecoder().decode(bytes) };
    },

    shareText: (text) => recordShare(files.sharedTexts, text),
    shareFile: (file) => recordShare(files.sharedFiles, file),
    sharePdf: (document) => recordShare(files.sharedPdfs, document),
    pickFile: async () => files.pickedFile,
  };
  return files;
}
