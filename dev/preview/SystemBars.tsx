import type { ReactElement } from 'react';
import { createPortal } from 'react-dom';

/** Draws the status bar and home indicator that the simulated insets leave room for. */
export default function SystemBars(): ReactElement {
  return createPortal(
    <div aria-hidden>
      <div className="system-bar clock" />
      <div className="system-bar indicators" />
      <div className="system-bar home-indicator" />
    </div>,
    document.body,
  );
}
