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
  async shareFiles(files) {
    // On Android the receiving app reads the files after `open` resolves, so they stay until
    // the next share or sign-out.
    await sharing.deleteSharedFiles();
    const directory = getShareDirectory();
    await BlobUtil.fs.mkdir(directory);
    for (const { fileName, content, encoding } of files) {
      await BlobUtil.fs.writeFile(
        `${directory}/${fileName}`,
        content,
        encoding,
      );
    }
    await Share.open({
      urls: files.map(({ fileName }) => `file://${directory}/${fileName}`),
      failOnCancel: false,
    });
  },

  deleteSharedFiles: () =>
    temporaryFiles.deleteFile(`file://${getShareDirectory()}`),
};
