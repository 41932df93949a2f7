import fc from 'fast-check';
import type { MaskRectangle } from '../../../api/verification';
import {
  INITIAL_MASK_EDITOR_STATE,
  MAX_MASK_COUNT,
  type MaskEditorAction,
  reduceMaskEditor,
} from './maskEditorReducer';
import { CORNERS, fitSize, getTouchFrame, MIN_MASK_SIZE } from './maskGeometry';

const ADD: MaskEditorAction = { type: 'add' };
const EPSILON = 1e-9;

function applyActions(...actions: MaskEditorAction[]) {
  return actions.reduce(reduceMaskEditor, INITIAL_MASK_EDITOR_STATE);
}

function getBottomRight({ x, y, width, height }: MaskRectangle) {
  return [x + width, y + height].map(value => value.toFixed(6));
}

const delta = fc.double({ min: -2, max: 2, noNaN: true });
const maskIndex = fc.nat(3);
const anyAction: fc.Arbitrary<MaskEditorAction> = fc.oneof(
  fc.record({ type: fc.constantFrom('add', 'undo', 'endDrag') }),
  fc.record({ type: fc.constant('delete'), index: maskIndex }),
  fc.record({
    type: fc.constantFrom('drag', 'nudge'),
    index: maskIndex,
    offset: fc.record({ dx: delta, dy: delta }),
    corner: fc.constantFrom(undefined, ...CORNERS),
  }),
);

describe('reduceMaskEditor', () => {
  it('selects a new mask and offsets it from the previous one', () => {
    const state = applyActions(ADD, ADD);
    expect(state.selectedIndex).toBe(1);
    expect(state.masks[1]).not.toEqual(state.masks[0]);
  });

  it('stops adding masks at the limit', () => {
    const state = applyActions(...Array(MAX_MASK_COUNT + 1).fill(ADD));
    expect(state.masks).toHaveLength(MAX_MASK_COUNT);
  });

  it('measures every drag offset from the start of the drag', () => {
    const state = applyActions(
      ADD,
      { type: 'drag', index: 0, offset: { dx: 0.1, dy: 0 } },
      { type: 'drag', index: 0, offset: { dx: 0.2, dy: 0 } },
    );
    expect(state.masks[0]?.x).toBeCloseTo(0.5);
  });

  it('keeps the opposite corner fixed while resizing', () => {
    const before = applyActions(ADD).masks.map(getBottomRight);
    const after = applyActions(ADD, {
      type: 'nudge',
      index: 0,
      corner: 'topLeft',
      offset: { dx: 1, dy: -1 },
    }).masks.map(getBottomRight);
    expect(after).toEqual(before);
  });

  it('undoes a whole drag in one step', () => {
    const state = applyActions(
      ADD,
      { type: 'drag', index: 0, offset: { dx: 0.1, dy: 0 } },
      { type: 'drag', index: 0, offset: { dx: 0.2, dy: 0.1 } },
      { type: 'endDrag' },
      { type: 'undo' },
    );
    expect(state.masks).toEqual(applyActions(ADD).masks);
  });

  it('restores a deleted mask on undo', () => {
    const state = applyActions(
      ADD,
      ADD,
      { type: 'delete', index: 0 },
      { type: 'undo' },
    );
    expect(state.masks).toEqual(applyActions(ADD, ADD).masks);
  });

  it('keeps every mask inside the image and above the minimum size', () => {
    fc.assert(
      fc.property(fc.array(anyAction, { maxLength: 30 }), actions => {
        for (const mask of applyActions(ADD, ADD, ...actions).masks) {
          expect(Math.min(mask.x, mask.y)).toBeGreaterThanOrEqual(0);
          expect(
            Math.max(mask.x + mask.width, mask.y + mask.height),
          ).toBeLessThan(1 + EPSILON);
          expect(Math.min(mask.width, mask.height)).toBeGreaterThan(
            MIN_MASK_SIZE - EPSILON,
          );
        }
      }),
      { seed: 1 },
    );
  });
});

describe('fitSize', () => {
  it('limits a portrait image by the height of the bounds', () => {
    expect(
      fitSize({ width: 1200, height: 1600 }, { width: 360, height: 400 }),
    ).toEqual({ width: 300, height: 400 });
  });
});

describe('getTouchFrame', () => {
  const image = { width: 400, height: 200 };

  it('equals a mask that is larger than a touch target', () => {
    expect(
      getTouchFrame({ x: 0.25, y: 0.25, width: 0.5, height: 0.5 }, image),
    ).toEqual({ left: 100, top: 50, width: 200, height: 100 });
  });

  it('enlarges a thin mask to 44 pt around its center', () => {
    expect(
      getTouchFrame({ x: 0.25, y: 0.5, width: 0.5, height: 0.125 }, image),
    ).toEqual({ left: 100, top: 90.5, width: 200, height: 44 });
  });

  it('stays within the image at its corner', () => {
    expect(
      getTouchFrame({ x: 0, y: 0.96, width: 0.04, height: 0.04 }, image),
    ).toEqual({ left: 0, top: 156, width: 44, height: 44 });
  });
});
