import NativeImageResizer from '@bam.tech/react-native-image-resizer';
import { Platform } from 'react-native';
import {
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import { captureRef } from 'react-native-view-shot';
import type {
  ImagePicker,
  ImagePickResult,
  ImageResizer,
  ViewCapture,
} from '../adapters';

const JPEG_QUALITY_PERCENT = 90;

export const imagePicker: ImagePicker = {
  async requestImage(source) {
    // The system's photo picker needs no permission, and neither does Android's camera app.
    if (source === 'library') {
      return convertResponse(await launchImageLibrary({ mediaType: 'photo' }));
    }
    // On iOS the picker does not check the permission: it would open a black viewfinder.
    if (Platform.OS === 'ios') {
      const permission = await request(PERMISSIONS.IOS.CAMERA);
      if (permission !== RESULTS.GRANTED) {
        return {
          status: permission === RESULTS.UNAVAILABLE ? 'unavailable' : 'denied',
        };
      }
    }
    return convertResponse(
      await launchCamera({ mediaType: 'photo', saveToPhotos: false }),
    );
  },
};

function convertResponse(response: ImagePickerResponse): ImagePickResult {
  if (response.didCancel) {
    return { status: 'canceled' };
  }
  if (response.errorCode === 'permission') {
    return { status: 'denied' };
  }
  if (response.errorCode === 'camera_unavailable') {
    return { status: 'unavailable' };
  }
  const { uri, width, height } = response.assets?.[0] ?? {};
  if (!uri || !width || !height) {
    throw new Error(
      `The image picker returned no image: ${
        response.errorMessage ?? 'empty asset'
      }`,
    );
  }
  return { status: 'picked', image: { uri, width, height } };
}

export const imageResizer: ImageResizer = {
  async resizeImage(image, maxDimension) {
    const rotation = 0;
    const outputPath = null;
    const keepsMetadata = false;
    const { uri, width, height } = await NativeImageResizer.createResizedImage(
      image.uri,
      maxDimension,
      maxDimension,
      'JPEG',
      JPEG_QUALITY_PERCENT,
      rotation,
      outputPath,
      keepsMetadata,
      { mode: 'contain', onlyScaleDown: true },
    );
    return { uri, width, height };
  },
};

export const viewCapture: ViewCapture = {
  async captureView(view, { width, height }) {
    const path = await captureRef(view, {
      format: 'jpg',
      quality: JPEG_QUALITY_PERCENT / 100,
      width,
      height,
      sizeUnit: 'px',
      // On iOS the default method omits layers under screen-capture protection.
      useRenderInContext: true,
    });
    // iOS returns a path and Android a file URI.
    const uri = path.startsWith('file://') ? path : `file://${path}`;
    return { uri, width, height };
  },
};
