import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import type { Sharing, TemporaryFiles } from '../adapters';

export const temporaryFiles: TemporaryFiles = {
  async deleteFile(uri) {
    // Any other URI names a photo in the user's library, which the app must not delete.
    if (!uri.startsWith('file://')) {
      return;
    }
    const path = decodeURIComponent(uri.slice('file://'.length));
    if (await BlobUtil.fs.exists(path)) {
      await BlobUtil.fs.unlink(path);
    }
  },

  createFormFile: async uri => ({ uri, name: 'image.jpg', type: 'image/jpeg' }),
};

function getShareDirectory(): string {
  return `${BlobUtil.fs.dirs.CacheDir}/shared`;
}

export const sharing: Sharing = {
  async shareFile({ fileName, mimeType, content }) {
    // On Android the receiving app reads the file after `open` resolves, so it stays until
    // the next share or sign-out.
    await sharing.deleteSharedFiles();
    const path = `${getShareDirectory()}/${fileName}`;
    await BlobUtil.fs.mkdir(getShareDirectory());
    await BlobUtil.fs.writeFile(path, content, 'utf8');
    await Share.open({
      url: `file://${path}`,
      type: mimeType,
      failOnCancel: false,
    });
  },

  deleteSharedFiles: () =>
    temporaryFiles.deleteFile(`file://${getShareDirectory()}`),
};
