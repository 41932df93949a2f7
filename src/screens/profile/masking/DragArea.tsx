import type { Dispatch, ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import type { ImageSize } from '../../../device/adapters';
import type { MaskEditorAction } from './maskEditorReducer';
import type { Corner } from './maskGeometry';

type Props = ViewProps & {
  index: number;
  /** The corner that a drag moves. Without it, a drag moves the whole mask. */
  corner?: Corner;
  canvasSize: ImageSize;
  dispatch: Dispatch<MaskEditorAction>;
};

export default function DragArea({
  index,
  corner,
  canvasSize,
  dispatch,
  ...viewProps
}: Props): ReactElement {
  const gesture = usePanGesture({
    runOnJS: true,
    // Below the scroll view's threshold, so that the drag wins over scrolling.
    minDistance: 1,
    onBegin: () => dispatch({ type: 'select', index }),
    onUpdate: ({ translationX, translationY }) =>
      dispatch({
        type: 'drag',
        index,
        corner,
        offset: {
          dx: translationX / canvasSize.width,
          dy: translationY / canvasSize.height,
        },
      }),
    onFinalize: () => dispatch({ type: 'endDrag' }),
  });
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} {...viewProps} />
    </GestureDetector>
  );
}
