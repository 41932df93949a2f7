import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import type { SharedFile } from '../adapters';
import { sharing, temporaryFiles } from './files';

jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: { CacheDir: '/cache' },
    exists: jest.fn(),
    mkdir: jest.fn(),
    unlink: jest.fn(),
    writeFile: jest.fn(),
  },
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const fs = jest.mocked(BlobUtil.fs);

beforeEach(() => {
  jest.clearAllMocks();
  fs.exists.mockResolvedValue(true);
});

test('a file URI is deleted by its decoded path', async () => {
  await temporaryFiles.deleteFile('file:///cache/my%20id.jpg');

  expect(fs.unlink).toHaveBeenCalledWith('/cache/my id.jpg');
});

test('a photo in the library is never deleted', async () => {
  await temporaryFiles.deleteFile('content://media/external/images/1');

  expect(fs.unlink).not.toHaveBeenCalled();
});

test('deleting a missing file does nothing', async () => {
  fs.exists.mockResolvedValue(false);

  await temporaryFiles.deleteFile('file:///cache/id.jpg');

  expect(fs.unlink).not.toHaveBeenCalled();
});

const FILES: SharedFile[] = [
  { fileName: 'data.json', content: '{}', encoding: 'utf8' },
  { fileName: 'photo.jpg', content: 'AAAA', encoding: 'base64' },
];

test('sharing writes each file in its encoding', async () => {
  await sharing.shareFiles(FILES);

  expect(fs.writeFile.mock.calls).toEqual([
    ['/cache/shared/data.json', '{}', 'utf8'],
    ['/cache/shared/photo.jpg', 'AAAA', 'base64'],
  ]);
});

test('sharing opens one sheet that tolerates a dismissal', async () => {
  await sharing.shareFiles(FILES);

  expect(Share.open).toHaveBeenCalledWith({
    urls: ['file:///cache/shared/data.json', 'file:///cache/shared/photo.jpg'],
    failOnCancel: false,
  });
});

test('deleteSharedFiles removes the share directory', async () => {
  await sharing.deleteSharedFiles();

  expect(fs.unlink).toHaveBeenCalledWith('/cache/shared');
});
