import { toCanvas } from 'html-to-image';
import type {
  ImagePicker,
  ImageResizer,
  LocalImage,
  TemporaryFiles,
  ViewCapture,
} from '../../src/device/adapters';
import { isSwitchOn } from '../preview/switches';

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

async function encodeJpeg(
  source: CanvasImageSource,
  width: number,
  height: number,
): Promise<LocalImage> {
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(source, 0, 0, width, height);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg' });
  return { uri: URL.createObjectURL(blob), width, height };
}

function chooseFile(): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

export const browserImagePicker: ImagePicker = {
  async requestImage() {
    if (isSwitchOn('imagesDenied')) {
      return { status: 'denied' };
    }
    const file = await chooseFile();
    if (!file) {
      return { status: 'canceled' };
    }
    const { width, height } = await createImageBitmap(file);
    const uri = URL.createObjectURL(file);
    return { status: 'picked', image: { uri, width, height } };
  },
};

export const browserImageResizer: ImageResizer = {
  async resizeImage({ uri }, maxDimension) {
    const bitmap = await createImageBitmap(await readBlob(uri));
    const { width, height } = bitmap;
    const scale = Math.min(1, maxDimension / Math.max(width, height));
    return encodeJpeg(
      bitmap,
      Math.round(width * scale),
      Math.round(height * scale),
    );
  },
};

export const browserViewCapture: ViewCapture = {
  async captureView(view, { width, height }) {
    // In react-native-web, a view's ref is its DOM element.
    const canvas = await toCanvas(view as unknown as HTMLElement, {
      canvasWidth: width,
      canvasHeight: height,
      pixelRatio: 1,
      skipFonts: true,
    });
    return encodeJpeg(canvas, width, height);
  },
};

export const browserTemporaryFiles: TemporaryFiles = {
  deleteFile: async uri => URL.revokeObjectURL(uri),
  createFormFile: readBlob,
};
