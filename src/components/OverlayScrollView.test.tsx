import { fireEvent, render, screen } from '@testing-library/react-native';
import {
  type MeasureLayoutOnSuccessCallback,
  ScrollView,
  TextInput,
} from 'react-native';
import { FOCUSED_FIELD_MARGIN } from '../theme';
import OverlayScrollView from './OverlayScrollView';

const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);

function focusInput({ top, height }: { top: number; height: number }) {
  render(
    <OverlayScrollView contentStyle={null}>
      <TextInput aria-label="Note" />
    </OverlayScrollView>,
  );
  const target = {
    measureLayout: (
      _ancestor: unknown,
      onSuccess: MeasureLayoutOnSuccessCallback,
    ) => onSuccess(0, top, 300, height),
  };
  fireEvent(screen.getByLabelText('Note'), 'focus', { target });
}

function resizeViewport(height: number) {
  fireEvent(screen.getByLabelText('Note'), 'layout', {
    nativeEvent: { layout: { height } },
  });
}

beforeEach(() => scrollTo.mockClear());

test('a focused input below the shrunken viewport is scrolled into view', () => {
  focusInput({ top: 500, height: 100 });

  resizeViewport(300);

  expect(scrollTo).toHaveBeenCalledWith({
    y: 300 + FOCUSED_FIELD_MARGIN,
    animated: false,
  });
});

test('an input taller than the viewport shows its top', () => {
  focusInput({ top: 500, height: 220 });

  resizeViewport(150);

  expect(scrollTo).toHaveBeenCalledWith({ y: 500, animated: false });
});

test('a focused input that stays visible causes no scrolling', () => {
  focusInput({ top: 20, height: 50 });

  resizeViewport(300);

  expect(scrollTo).not.toHaveBeenCalled();
});

test('a blurred input causes no scrolling', () => {
  focusInput({ top: 500, height: 100 });
  fireEvent(screen.getByLabelText('Note'), 'blur');

  resizeViewport(300);

  expect(scrollTo).not.toHaveBeenCalled();
});
