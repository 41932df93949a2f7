import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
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

test('sharing opens the written file and tolerates a dismissal', async () => {
  await sharing.shareFile({
    fileName: 'data.json',
    mimeType: 'application/json',
    content: '{}',
  });

  expect(fs.writeFile).toHaveBeenCalledWith(
    '/cache/shared/data.json',
    '{}',
    'utf8',
  );
  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/shared/data.json',
    type: 'application/json',
    failOnCancel: false,
  });
});

test('deleteSharedFiles removes the share directory', async () => {
  await sharing.deleteSharedFiles();

  expect(fs.unlink).toHaveBeenCalledWith('/cache/shared');
});
