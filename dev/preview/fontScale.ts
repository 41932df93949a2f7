import { Dimensions, Text, TextInput, type TextProps } from 'react-native';

/** The fields of a React fiber that lead from a DOM element to its component's props. */
type Fiber = { type: unknown; memoizedProps: TextProps; return: Fiber | null };

type ScaledText = {
  element: HTMLElement;
  props: TextProps;
  fontSize: number;
  /** `NaN` when the text sets no line height. */
  lineHeight: number;
};

const SCALED_ATTRIBUTE = 'data-font-scaled';
const MIN_FITTED_FONT_SIZE = 4;

let fontScale = 1;

/** react-native-web forwards no scaling prop to the DOM, so they are read from the fiber. */
function findOwnTextProps(element: Element): TextProps | undefined {
  const entry = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber$'),
  );
  let fiber = (entry?.[1] as Fiber | undefined)?.return;
  while (fiber && typeof fiber.type !== 'string') {
    if (fiber.type === Text || fiber.type === TextInput) {
      return fiber.memoizedProps;
    }
    fiber = fiber.return;
  }
  return undefined;
}

/** A nested `Text` inherits the scaling props that it does not set. */
function findTextProps(element: Element | null): TextProps | undefined {
  const props = element && findOwnTextProps(element);
  if (!props) {
    return undefined;
  }
  const parentProps = findTextProps(element.parentElement);
  return {
    ...props,
    allowFontScaling: props.allowFontScaling ?? parentProps?.allowFontScaling,
    maxFontSizeMultiplier:
      props.maxFontSizeMultiplier ?? parentProps?.maxFontSizeMultiplier,
  };
}

function getMultiplier(props: TextProps): number {
  // A `maxFontSizeMultiplier` of 0 means no limit.
  return props.allowFontScaling === false
    ? 1
    : Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
}

function measureUnscaledTexts(): ScaledText[] {
  return [...document.body.querySelectorAll<HTMLElement>('*')].flatMap(
    element => {
      const props = findTextProps(element);
      if (!props) {
        return [];
      }
      const style = getComputedStyle(element);
      const fontSize = parseFloat(style.fontSize);
      const lineHeight = parseFloat(style.lineHeight);
      return [{ element, props, fontSize, lineHeight }];
    },
  );
}

function setMultiplier(text: ScaledText, multiplier: number): void {
  const { element, fontSize, lineHeight } = text;
  element.style.setProperty('--font-size', `${fontSize * multiplier}px`);
  element.style.setProperty(
    '--line-height',
    Number.isNaN(lineHeight) ? 'normal' : `${lineHeight * multiplier}px`,
  );
  element.setAttribute(SCALED_ATTRIBUTE, '');
}

function shrinkToFit(text: ScaledText): void {
  const { element, props, fontSize } = text;
  let multiplier = getMultiplier(props);
  while (
    element.scrollWidth > element.clientWidth &&
    fontSize * multiplier > MIN_FITTED_FONT_SIZE
  ) {
    multiplier *= 0.95;
    setMultiplier(text, multiplier);
  }
}

function resetTexts(): void {
  document
    .querySelectorAll(`[${SCALED_ATTRIBUTE}]`)
    .forEach(element => element.removeAttribute(SCALED_ATTRIBUTE));
}

function scaleTexts(): void {
  resetTexts();
  const texts = measureUnscaledTexts();
  texts.forEach(text => setMultiplier(text, getMultiplier(text.props)));
  texts.filter(text => text.props.adjustsFontSizeToFit).forEach(shrinkToFit);
}

const contentObserver = new MutationObserver(scaleTexts);

// Registered before the app's listeners, so `useWindowDimensions` receives the emulated scale.
Dimensions.addEventListener('change', ({ window }) => {
  window.fontScale = fontScale;
});

/** Emulates the system's text size, which react-native-web fixes at 1. */
export function setFontScale(scale: number): void {
  fontScale = scale;
  window.visualViewport?.dispatchEvent(new Event('resize'));
  if (scale === 1) {
    contentObserver.disconnect();
    resetTexts();
  } else {
    contentObserver.observe(document.body, {
      characterData: true,
      childList: true,
      subtree: true,
    });
    scaleTexts();
  }
}
