import { CaptureProtection } from 'react-native-capture-protection';
import { createScreenCaptureProtection } from './screenCaptureProtection';

jest.mock('react-native-capture-protection', () => ({
  CaptureProtection: { prevent: jest.fn(), allow: jest.fn() },
}));

beforeEach(() => jest.clearAllMocks());

test('the first holder turns the protection on', () => {
  createScreenCaptureProtection().preventCapture();

  expect(CaptureProtection.prevent).toHaveBeenCalledTimes(1);
});

test('the protection stays on while another holder remains', () => {
  const protection = createScreenCaptureProtection();
  const releaseFirst = protection.preventCapture();
  protection.preventCapture();

  releaseFirst();
  releaseFirst();

  expect(CaptureProtection.allow).not.toHaveBeenCalled();
});

test('the last release turns the protection off', () => {
  createScreenCaptureProtection().preventCapture()();

  expect(CaptureProtection.allow).toHaveBeenCalledTimes(1);
});
