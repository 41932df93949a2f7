import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, View } from 'react-native';
import AppText from '../../components/AppText';
import { createThemedStyles, MIN_TOUCH_TARGET } from '../../theme';
import {
  type AgeRange,
  MIN_AGE,
  moveRangeEnd,
  OPEN_AGE,
  selectNearestEnd,
} from './searchFilters';

const THUMB_SIZE = 28;
const RANGE_ENDS = ['min', 'max'] as const;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

type Props = { range: AgeRange; onChange: (range: AgeRange) => void };

/** A tap on the track moves the nearer thumb there; a drag keeps moving it. */
export default function AgeRangeSlider({
  range,
  onChange,
}: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const drag = useRef<{ end: keyof AgeRange; trackPageX: number }>(null);
  const yearWidth = Math.max(0, width - THUMB_SIZE) / (OPEN_AGE - MIN_AGE);

  const getOffset = (age: number): number => (age - MIN_AGE) * yearWidth;
  const getAge = (x: number): number =>
    MIN_AGE + Math.round((x - THUMB_SIZE / 2) / yearWidth);

  function startDrag({ nativeEvent }: GestureResponderEvent): boolean {
    const age = getAge(nativeEvent.locationX);
    const end = selectNearestEnd(range, age);
    drag.current = {
      end,
      trackPageX: nativeEvent.pageX - nativeEvent.locationX,
    };
    onChange(moveRangeEnd(range, end, age));
    // On Android, true keeps the surrounding scroll view from taking over the gesture.
    return true;
  }

  function continueDrag({ nativeEvent }: GestureResponderEvent): void {
    if (drag.current) {
      const { end, trackPageX } = drag.current;
      const age = getAge(nativeEvent.pageX - trackPageX);
      if (age !== range[end]) {
        onChange(moveRangeEnd(range, end, age));
      }
    }
  }

  return (
    <View>
      <View
        testID="age-slider"
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={startDrag}
        onResponderMove={continueDrag}
        style={styles.touchArea}
      >
        <View style={styles.track} />
        <View
          style={[
            styles.selection,
            {
              left: getOffset(range.min) + THUMB_SIZE / 2,
              width: getOffset(range.max) - getOffset(range.min),
            },
          ]}
        />
        {RANGE_ENDS.map(end => (
          <View
            key={end}
            accessible
            role="slider"
            aria-label={t(`search.filters.${end}Age`)}
            aria-valuemin={MIN_AGE}
            aria-valuemax={OPEN_AGE}
            aria-valuenow={range[end]}
            aria-valuetext={
              range[end] === OPEN_AGE ? `${OPEN_AGE}+` : String(range[end])
            }
            accessibilityActions={ADJUST_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) =>
              onChange(
                moveRangeEnd(
                  range,
                  end,
                  range[end] +
                    (nativeEvent.actionName === 'increment' ? 1 : -1),
                ),
              )
            }
            style={[styles.thumbFrame, { left: getOffset(range[end]) }]}
          >
            <View style={styles.thumb} />
          </View>
        ))}
      </View>
      <View aria-hidden style={styles.limits}>
        <AppText variant="caption" color="textSecondary">
          {MIN_AGE}
        </AppText>
        <AppText
          variant="caption"
          color="textSecondary"
        >{`${OPEN_AGE}+`}</AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows }) => ({
  // `box-only` makes `locationX` relative to this view, even for a touch on a thumb.
  touchArea: {
    height: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    pointerEvents: 'box-only',
  },
  track: {
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  selection: {
    position: 'absolute',
    height: 6,
    backgroundColor: colors.primaryText,
  },
  // The screen reader's focus frame.
  thumbFrame: {
    position: 'absolute',
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    marginLeft: (THUMB_SIZE - MIN_TOUCH_TARGET) / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  thumb: {
    ...shadows.raised,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderWidth: 2,
    borderColor: colors.primaryText,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  limits: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -4,
  },
}));
