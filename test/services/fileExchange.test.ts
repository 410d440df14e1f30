import { Buffer } from 'node:buffer';
import { getDocumentAsync } from 'expo-document-picker';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { fileExchange } from '@/services/expo/fileExchange';
import { fakeDisk, resetFakeDisk } from '../fakes/expoFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('../fakes/expoFileSystem'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

beforeEach(() => {
  jest.clearAllMocks();
  resetFakeDisk();
});

const shareCsv = (fileName: string) => fileExchange.shareFile({ fileName, mimeType: 'text/csv', content: 'Zoë,35' });

test('shares text through the system’s sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction', activityType: undefined });

  await fileExchange.shareText('On: Dev');

  expect(share).toHaveBeenCalledWith({ message: 'On: Dev' });
});

test('shares a file with its content and type', async () => {
  await shareCsv('stats.csv');

  const uri = 'file:///cache/shared/stats.csv';
  expect(fakeDisk.bytesByUri.get(uri)?.toString()).toBe('Zoë,35');
  expect(shareAsync).toHaveBeenCalledWith(uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
});

test('keeps a slash in a file name from becoming a directory', async () => {
  await shareCsv('Stats 2026/27.csv');

  expect([...fakeDisk.bytesByUri.keys()]).toEqual(['file:///cache/shared/Stats 2026-27.csv']);
});

test('deletes the previously shared file', async () => {
  await shareCsv('first.csv');

  await shareCsv('second.csv');

  expect([...fakeDisk.bytesByUri.keys()]).toEqual(['file:///cache/shared/second.csv']);
});

test('shares nothing when the disk is full', async () => {
  fakeDisk.isFull = true;

  await expect(shareCsv('stats.csv')).rejects.toThrow('ENOSPC');
  expect(shareAsync).not.toHaveBeenCalled();
});

test('prints on A4 and shares the PDF under the given name', async () => {
  fakeDisk.bytesByUri.set('file:///cache/print.pdf', Buffer.from('%PDF'));
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: 'file:///cache/print.pdf', numberOfPages: 1 });

  await fileExchange.sharePdf({ fileName: 'sheet.pdf', html: '<p>Rota</p>' });

  expect(printToFileAsync).toHaveBeenCalledWith({ html: '<p>Rota</p>', width: 595, height: 842 });
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/shared/sheet.pdf', {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
});

test('reads a picked file without its byte order mark', async () => {
  const asset = { uri: 'file:///cache/backup.json', name: 'backup.json', lastModified: 0 };
  fakeDisk.bytesByUri.set(asset.uri, Buffer.from('\uFEFF{}'));
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

  const file = await fileExchange.pickFile();

  expect(file?.byteCount).toBe(5);
  expect(await file?.readText()).toBe('{}');
});

test('returns null when the picker is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await fileExchange.pickFile()).toBeNull();
});
