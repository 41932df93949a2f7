import { act, render, screen, waitFor } from '@testing-library/react-native';
import { type ComponentProps, useState } from 'react';
import { BackHandler, Modal, Platform, Text } from 'react-native';
import ModalOverlay from './ModalOverlay';

// React Native's own mock never calls `onDismiss`, so each test decides when it does.
jest.mock('react-native/Libraries/Modal/Modal', () =>
  jest.requireActual('@react-native/jest-preset/jest/mocks/Modal'),
);

type Props = Pick<ComponentProps<typeof ModalOverlay>, 'isInline' | 'onHidden'>;

function OpenOverlay(props: Props) {
  const [isVisible, setIsVisible] = useState(true);
  return (
    <ModalOverlay
      {...props}
      isVisible={isVisible}
      position="center"
      onClose={() => setIsVisible(false)}
    >
      <Text>Content</Text>
    </ModalOverlay>
  );
}

async function closeNativeModal() {
  act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());
  await waitFor(() =>
    expect(screen.UNSAFE_getByType(Modal).props.visible).toBe(false),
  );
}

afterEach(() => jest.restoreAllMocks());

test('on iOS, onHidden waits for the native dismissal', async () => {
  const onHidden = jest.fn();
  render(<OpenOverlay onHidden={onHidden} />);

  await closeNativeModal();
  expect(onHidden).not.toHaveBeenCalled();

  screen.UNSAFE_getByType(Modal).props.onDismiss();
  expect(onHidden).toHaveBeenCalledTimes(1);
});

test('on Android, onHidden follows the exit animation', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const onHidden = jest.fn();
  render(<OpenOverlay onHidden={onHidden} />);

  await closeNativeModal();

  await waitFor(() => expect(onHidden).toHaveBeenCalledTimes(1));
});

test('an inline overlay presents no native modal', () => {
  render(<OpenOverlay isInline />);

  expect(screen.getByText('Content')).toBeOnTheScreen();
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
});

test('the back button hides an inline overlay', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const onHidden = jest.fn();
  render(<OpenOverlay isInline onHidden={onHidden} />);
  const pressBack = addEventListener.mock.lastCall?.[1] as () => boolean;

  act(() => {
    pressBack();
  });

  await waitFor(() => expect(onHidden).toHaveBeenCalledTimes(1));
});
