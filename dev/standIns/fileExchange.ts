import type { FileExchange } from '@/services/types';
import { chooseFile } from './chooseFile';
import { assertDiskHasSpace, type FailureSwitch } from './failures';
import { showSystemBanner } from './systemBanner';

function downloadFile(fileName: string, content: Blob): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(content);
  link.download = fileName;
  link.click();
}

/** Opens the browser's print dialog, which can save a PDF. The frame stays, so that a test can read the document. */
function printHtml(html: string): void {
  const frame = document.createElement('iframe');
  frame.id = 'print-view';
  frame.hidden = true;
  frame.srcdoc = html;
  frame.addEventListener('load', () => frame.contentWindow?.print());
  document.getElementById(frame.id)?.remove();
  document.body.append(frame);
}

export function createPreviewFileExchange(failureSwitch: FailureSwitch): FileExchange {
  return {
    async shareText(text) {
      const onPress = () => void navigator.clipboard.writeText(text);
      showSystemBanner({ kind: 'share-sheet', title: 'Shared text (click to copy)', body: text, onPress });
    },
    async shareFile({ fileName, mimeType, content }) {
      assertDiskHasSpace(failureSwitch);
      downloadFile(fileName, new Blob([content], { type: mimeType }));
    },
    async sharePdf({ html }) {
      assertDiskHasSpace(failureSwitch);
      printHtml(html);
    },
    async pickFile() {
      const file = await chooseFile('');
      return file && { byteCount: file.size, readText: () => file.text() };
    },
  };
}
