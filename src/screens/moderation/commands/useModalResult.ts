import { useRef, useState } from 'react';

type ModalResult<Result> = {
  modalProps: { isVisible: boolean; onHidden: () => void };
  openModal: () => void;
  closeModal: () => void;
  /** Closes the modal and passes `result` on once it is hidden. */
  submitResult: (result: Result) => void;
};

/** `onResult` runs after the exit animation, so it can unmount the modal or present another. */
export function useModalResult<Result>(
  onResult: (result: Result) => void,
): ModalResult<Result> {
  const [isVisible, setIsVisible] = useState(false);
  const submitted = useRef<{ result: Result } | null>(null);

  function deliverResult(): void {
    const submission = submitted.current;
    submitted.current = null;
    if (submission) {
      onResult(submission.result);
    }
  }

  return {
    modalProps: { isVisible, onHidden: deliverResult },
    openModal: () => setIsVisible(true),
    closeModal: () => setIsVisible(false),
    submitResult(result) {
      submitted.current = { result };
      setIsVisible(false);
    },
  };
}
