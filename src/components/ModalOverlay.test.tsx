import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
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

type Routes = { Owner: undefined; Other: undefined };

const Stack = createNativeStackNavigator<Routes>();

function renderOverlay(props: Props) {
  const navigation = createNavigationContainerRef<Routes>();
  render(
    <NavigationContainer ref={navigation}>
      <Stack.Navigator>
        <Stack.Screen name="Owner">
          {() => <OpenOverlay {...props} />}
        </Stack.Screen>
        <Stack.Screen name="Other">{() => null}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
  return navigation;
}

function waitUntilModalIsHidden() {
  return waitFor(() =>
    expect(screen.UNSAFE_getByType(Modal).props.visible).toBe(false),
  );
}

async function closeNativeModal() {
  act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());
  await waitUntilModalIsHidden();
}

afterEach(() => jest.restoreAllMocks());

test('on iOS, onHidden waits for the native dismissal', async () => {
  const onHidden = jest.fn();
  renderOverlay({ onHidden });

  await closeNativeModal();
  expect(onHidden).not.toHaveBeenCalled();

  screen.UNSAFE_getByType(Modal).props.onDismiss();
  expect(onHidden).toHaveBeenCalledTimes(1);
});

test('on Android, onHidden follows the exit animation', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const onHidden = jest.fn();
  renderOverlay({ onHidden });

  await closeNativeModal();

  await waitFor(() => expect(onHidden).toHaveBeenCalledTimes(1));
});

test('an inline overlay presents no native modal', () => {
  renderOverlay({ isInline: true });

  expect(screen.getByText('Content')).toBeOnTheScreen();
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
});

test('the back button hides an inline overlay', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const onHidden = jest.fn();
  renderOverlay({ isInline: true, onHidden });
  const listeners = addEventListener.mock.calls.map(
    ([, listener]) => listener as () => boolean,
  );

  act(() => {
    listeners.reverse().some(listener => listener());
  });

  await waitFor(() => expect(onHidden).toHaveBeenCalledTimes(1));
});

describe('when another screen opens', () => {
  async function openOtherScreen(props: Props = {}) {
    const navigation = renderOverlay(props);
    act(() => navigation.navigate('Other'));
    await waitUntilModalIsHidden();
    return navigation;
  }

  test('the overlay is hidden', async () => {
    await openOtherScreen();

    expect(
      screen.queryByText('Content', { includeHiddenElements: true }),
    ).toBeNull();
  });

  test('onHidden is not called', async () => {
    const onHidden = jest.fn();
    await openOtherScreen({ onHidden });

    screen.UNSAFE_getByType(Modal).props.onDismiss();

    expect(onHidden).not.toHaveBeenCalled();
  });

  test('an overlay closed in the meantime calls onHidden on going back', async () => {
    const onHidden = jest.fn();
    const navigation = await openOtherScreen({ onHidden });
    act(() => screen.UNSAFE_getByType(ModalOverlay).props.onClose());

    act(() => navigation.goBack());

    expect(onHidden).toHaveBeenCalledTimes(1);
  });

  test('going back shows the overlay again', async () => {
    const navigation = await openOtherScreen();

    act(() => navigation.goBack());

    expect(await screen.findByText('Content')).toBeOnTheScreen();
  });
});
