import {
  fireEvent,
  fireEventAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { FakeServer } from '../../../dev/testing/FakeServer';
import {
  renderWithProviders,
  type RenderOptions,
} from '../../../dev/testing/render';
import { useCurrentUserQuery } from '../../api/account';
import type { LocalImage } from '../../device/adapters';
import AgeVerificationScreen from './AgeVerificationScreen';

const NOT_SUBMITTED = {
  status: 'none',
  reason: null,
  note: null,
  submitted_at: null,
};

/** As in the app, the screen mounts once the account has loaded. */
function SignedInScreen() {
  return useCurrentUserQuery().data ? <AgeVerificationScreen /> : null;
}

function renderScreen(
  verification: object = NOT_SUBMITTED,
  adapters?: RenderOptions['adapters'],
) {
  const server = new FakeServer();
  server.setResponse('GET /me/verification', verification);
  server.setResponse('POST /me/verification', {
    ...NOT_SUBMITTED,
    status: 'pending',
  });
  return renderWithProviders(<SignedInScreen />, { server, adapters });
}

async function pressButton(name: string) {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}

async function openMaskingTool() {
  const environment = await renderScreen();
  await pressButton('Take a photo');
  await pressButton('Add a box');
  return environment;
}

async function submitImage() {
  await pressButton('Continue');
  await pressButton('Submit for review');
}

describe('AgeVerificationScreen', () => {
  it('shows the reason and the note of a rejection', async () => {
    await renderScreen({
      ...NOT_SUBMITTED,
      status: 'rejected',
      reason: 'unreadable',
      note: 'Try daylight.',
    });
    expect(await screen.findByText(/too blurry/)).toBeOnTheScreen();
    expect(screen.getByText(/Try daylight/)).toBeOnTheScreen();
  });

  it('links to the settings when camera access is denied', async () => {
    const { adapters } = await renderScreen(NOT_SUBMITTED, {
      imagePicker: { requestImage: async () => ({ status: 'denied' }) },
    });
    await pressButton('Take a photo');
    await pressButton('Open settings');
    expect(adapters.systemSettings.openAppSettings).toHaveBeenCalled();
  });

  it('blocks screen capture while it shows the ID', async () => {
    const { adapters } = await openMaskingTool();
    expect(adapters.screenCaptureProtection.preventCapture).toHaveBeenCalled();
  });

  it('moves a box with a screen reader action', async () => {
    await openMaskingTool();
    fireEvent(
      screen.getByRole('button', { name: 'Box 1' }),
      'accessibilityAction',
      { nativeEvent: { actionName: 'left' } },
    );
    expect(
      screen.getByRole('button', { name: 'Box 1' }),
    ).toHaveAccessibilityValue({ text: /^27% from the left/ });
  });

  it('uploads only the flattened image, with its masks', async () => {
    const { adapters, server } = await openMaskingTool();
    await submitImage();
    await screen.findByText(/We’ll notify you/);

    const form = server.getRequests('POST /me/verification')[0]
      ?.body as FormData;
    expect(
      jest.mocked(adapters.temporaryFiles.createFormFile).mock.calls,
    ).toEqual([['file:///cache/captured.jpg']]);
    expect(JSON.parse(String(form.get('masks')))).toHaveLength(1);
  });

  it('deletes every temporary file after the upload', async () => {
    const { adapters } = await openMaskingTool();
    await submitImage();
    await waitFor(() =>
      expect(
        jest
          .mocked(adapters.temporaryFiles.deleteFile)
          .mock.calls.flat()
          .sort(),
      ).toEqual([
        'file:///cache/captured.jpg',
        'file:///cache/picked.jpg',
        'file:///cache/resized.jpg',
      ]),
    );
  });

  it('deletes an image whose resizing ends after the screen has closed', async () => {
    let finishResize = (_image: LocalImage) => {};
    const { adapters } = await renderScreen(NOT_SUBMITTED, {
      imageResizer: {
        resizeImage: () =>
          new Promise(resolve => {
            finishResize = resolve;
          }),
      },
    });
    await pressButton('Take a photo');

    screen.unmount();
    finishResize({ uri: 'file:///cache/late.jpg', width: 8, height: 6 });

    await waitFor(() =>
      expect(adapters.temporaryFiles.deleteFile).toHaveBeenCalledWith(
        'file:///cache/late.jpg',
      ),
    );
  });

  it('keeps the image for a retry when the upload fails', async () => {
    const { setOnline } = await openMaskingTool();
    await setOnline(false);
    await submitImage();
    await screen.findByText(/can’t reach Yuito/);

    await setOnline(true);
    await pressButton('Retry');
    expect(await screen.findByText(/We’ll notify you/)).toBeOnTheScreen();
  });
});
