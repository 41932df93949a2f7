import type { Dispatch, ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import type { MaskRectangle } from '../../../api/verification';
import type { ImageSize, LocalImage } from '../../../device/adapters';
import { MIN_TOUCH_TARGET, radii, THEMES } from '../../../theme';
import { describeMask } from './describeMask';
import DragArea from './DragArea';
import {
  getSelectedMask,
  type MaskEditorAction,
  type MaskEditorState,
} from './maskEditorReducer';
import {
  type Corner,
  CORNERS,
  type Frame,
  getTouchFrame,
  isLeftCorner,
  isTopCorner,
} from './maskGeometry';
import { createNudgeAction, NUDGE_NAMES, type NudgeName } from './maskNudges';

/** Space around the image, which keeps the handles inside their parent's touch bounds. */
export const CANVAS_MARGIN = 22;
const HANDLE_SIZE = 18;
/** How far a handle's touch area reaches into its mask; the rest lies outside, so a small mask can still be moved. */
const HANDLE_OVERLAP = 12;
const { colors } = THEMES.light;

type Props = {
  image: LocalImage;
  size: ImageSize;
  state: MaskEditorState;
  dispatch: Dispatch<MaskEditorAction>;
  /** Receives the view that holds only the image and its masks. */
  captureRef: Ref<View>;
};

function getFrame(mask: MaskRectangle, size: ImageSize): Frame {
  const frame = getTouchFrame(mask, size);
  return {
    ...frame,
    left: CANVAS_MARGIN + frame.left,
    top: CANVAS_MARGIN + frame.top,
  };
}

function getHandlePosition(
  frame: Frame,
  corner: Corner,
): Pick<Frame, 'left' | 'top'> {
  return {
    left:
      frame.left +
      (isLeftCorner(corner)
        ? HANDLE_OVERLAP - MIN_TOUCH_TARGET
        : frame.width - HANDLE_OVERLAP),
    top:
      frame.top +
      (isTopCorner(corner)
        ? HANDLE_OVERLAP - MIN_TOUCH_TARGET
        : frame.height - HANDLE_OVERLAP),
  };
}

export default function MaskCanvas({
  image,
  size,
  state,
  dispatch,
  captureRef,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { masks, selectedIndex } = state;
  const selectedMask = getSelectedMask(state);
  const accessibilityActions = [
    { name: 'activate' },
    ...NUDGE_NAMES.map(name => ({
      name,
      label: t(`verification.masking.actions.${name}`),
    })),
  ];

  function runAccessibilityAction(index: number, name: string): void {
    dispatch(
      name === 'activate'
        ? { type: 'select', index }
        : createNudgeAction(index, name as NudgeName),
    );
  }

  return (
    <View style={styles.canvas}>
      <View ref={captureRef} collapsable={false} style={size}>
        <Image
          accessible
          aria-label={t('verification.masking.image')}
          source={{ uri: image.uri }}
          resizeMode="stretch"
          fadeDuration={0}
          style={size}
        />
        <Svg {...size} style={StyleSheet.absoluteFill}>
          {masks.map((mask, index) => (
            <Rect
              key={index}
              x={mask.x * size.width}
              y={mask.y * size.height}
              width={mask.width * size.width}
              height={mask.height * size.height}
              fill="black"
            />
          ))}
        </Svg>
      </View>
      {masks.map((mask, index) => (
        <DragArea
          key={index}
          index={index}
          canvasSize={size}
          dispatch={dispatch}
          accessible
          role="button"
          aria-label={t('verification.masking.box', { number: index + 1 })}
          aria-selected={index === selectedIndex}
          aria-valuetext={describeMask(mask)}
          accessibilityActions={accessibilityActions}
          onAccessibilityAction={event =>
            runAccessibilityAction(index, event.nativeEvent.actionName)
          }
          style={[
            styles.mask,
            getFrame(mask, size),
            index === selectedIndex && styles.selectedMask,
          ]}
        />
      ))}
      {selectedIndex !== null &&
        selectedMask &&
        CORNERS.map(corner => (
          <DragArea
            key={corner}
            testID={`mask-handle-${corner}`}
            index={selectedIndex}
            corner={corner}
            canvasSize={size}
            dispatch={dispatch}
            style={[
              styles.handleArea,
              styles[corner],
              getHandlePosition(getFrame(selectedMask, size), corner),
            ]}
          >
            <View style={styles.handle} />
          </DragArea>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { alignSelf: 'center', padding: CANVAS_MARGIN },
  mask: { position: 'absolute' },
  selectedMask: { borderWidth: 2, borderColor: colors.primary },
  handleArea: {
    position: 'absolute',
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    padding: HANDLE_OVERLAP - HANDLE_SIZE / 2,
  },
  topLeft: { justifyContent: 'flex-end', alignItems: 'flex-end' },
  topRight: { justifyContent: 'flex-end', alignItems: 'flex-start' },
  bottomLeft: { justifyContent: 'flex-start', alignItems: 'flex-end' },
  bottomRight: { justifyContent: 'flex-start', alignItems: 'flex-start' },
  handle: {
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    borderWidth: 2,
    borderColor: colors.primary,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
});
