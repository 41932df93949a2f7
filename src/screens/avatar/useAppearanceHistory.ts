import { useState } from 'react';
import {
  type Appearance,
  serializeAppearance,
} from '../../../avatar/appearance';

const MAX_UNDO_COUNT = 100;

type AppearanceHistory = {
  appearance: Appearance;
  undoCount: number;
  setAppearance: (appearance: Appearance) => void;
  undoChange: () => void;
};

type State = { current: Appearance; past: Appearance[] };

export function useAppearanceHistory(
  createInitialState: () => State,
): AppearanceHistory {
  const [state, setState] = useState(createInitialState);
  return {
    appearance: state.current,
    undoCount: state.past.length,
    setAppearance: appearance =>
      setState(previous =>
        serializeAppearance(appearance) ===
        serializeAppearance(previous.current)
          ? previous
          : {
              current: appearance,
              past: [previous.current, ...previous.past].slice(
                0,
                MAX_UNDO_COUNT,
              ),
            },
      ),
    undoChange: () =>
      setState(({ current, past: [latest = current, ...past] }) => ({
        current: latest,
        past,
      })),
  };
}
