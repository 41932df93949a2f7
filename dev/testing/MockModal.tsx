import { createElement, type ReactElement, useEffect, useRef } from 'react';
import type { ModalProps } from 'react-native';

/** Unlike the mock in React Native's Jest preset, it calls `onDismiss` as iOS does. */
export default function MockModal(props: ModalProps): ReactElement | null {
  const { visible: isVisible = true, onDismiss } = props;
  const wasVisible = useRef(isVisible);

  useEffect(() => {
    if (wasVisible.current && !isVisible) {
      onDismiss?.();
    }
    wasVisible.current = isVisible;
  }, [isVisible, onDismiss]);

  return isVisible ? createElement('Modal', props) : null;
}
