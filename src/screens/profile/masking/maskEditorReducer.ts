import type { MaskRectangle } from '../../../api/verification';
import { type Corner, type Offset, moveMask, resizeMask } from './maskGeometry';

export const MAX_MASK_COUNT = 20;
const NEW_MASK: MaskRectangle = { x: 0.3, y: 0.3, width: 0.34, height: 0.2 };
/** Offsets each new mask, so that it does not hide the one before it. */
const CASCADE_OFFSET = 0.07;
const CASCADE_LENGTH = 5;

export interface MaskEditorState {
  masks: MaskRectangle[];
  selectedIndex: number | null;
  /** Earlier values of `masks`, oldest first. */
  history: MaskRectangle[][];
  /** The value of `masks` when the current drag started. */
  masksBeforeDrag: MaskRectangle[] | null;
}

/** Resizes the mask at `corner`, or moves it when `corner` is absent. */
interface MaskChange {
  index: number;
  offset: Offset;
  corner?: Corner;
}

export type MaskEditorAction =
  | { type: 'add' | 'undo' | 'endDrag' }
  | { type: 'select'; index: number | null }
  | { type: 'delete'; index: number }
  /** `offset` counts from the start of the drag, which is one undo step. */
  | ({ type: 'drag' } & MaskChange)
  | ({ type: 'nudge' } & MaskChange);

export const INITIAL_MASK_EDITOR_STATE: MaskEditorState = {
  masks: [],
  selectedIndex: null,
  history: [],
  masksBeforeDrag: null,
};

export function getSelectedMask({
  masks,
  selectedIndex,
}: MaskEditorState): MaskRectangle | undefined {
  return selectedIndex === null ? undefined : masks[selectedIndex];
}

function applyChange(
  masks: MaskRectangle[],
  { index, offset, corner }: MaskChange,
): MaskRectangle[] {
  return masks.map((mask, maskIndex) => {
    if (maskIndex !== index) {
      return mask;
    }
    return corner ? resizeMask(mask, corner, offset) : moveMask(mask, offset);
  });
}

function commitMasks(
  state: MaskEditorState,
  masks: MaskRectangle[],
  selectedIndex: number | null,
): MaskEditorState {
  return {
    masks,
    selectedIndex,
    history: [...state.history, state.masksBeforeDrag ?? state.masks],
    masksBeforeDrag: null,
  };
}

function addMask(state: MaskEditorState): MaskEditorState {
  const maskCount = state.masks.length;
  if (maskCount >= MAX_MASK_COUNT) {
    return state;
  }
  const distance = (maskCount % CASCADE_LENGTH) * CASCADE_OFFSET;
  const mask = moveMask(NEW_MASK, { dx: distance, dy: distance });
  return commitMasks(state, [...state.masks, mask], maskCount);
}

export function reduceMaskEditor(
  state: MaskEditorState,
  action: MaskEditorAction,
): MaskEditorState {
  switch (action.type) {
    case 'add':
      return addMask(state);
    case 'select':
      return { ...state, selectedIndex: action.index };
    case 'delete':
      return commitMasks(
        state,
        state.masks.filter((_mask, index) => index !== action.index),
        null,
      );
    case 'nudge':
      return commitMasks(state, applyChange(state.masks, action), action.index);
    case 'drag': {
      const masksBeforeDrag = state.masksBeforeDrag ?? state.masks;
      return {
        ...state,
        masks: applyChange(masksBeforeDrag, action),
        selectedIndex: action.index,
        masksBeforeDrag,
      };
    }
    case 'endDrag':
      return state.masksBeforeDrag
        ? commitMasks(state, state.masks, state.selectedIndex)
        : state;
    case 'undo':
      return {
        ...INITIAL_MASK_EDITOR_STATE,
        masks: state.history[state.history.length - 1] ?? state.masks,
        history: state.history.slice(0, -1),
      };
  }
}
