import type { ReactElement } from 'react';
import BottomSheet from '../../components/BottomSheet';
import RadioList, { type RadioOption } from '../../components/RadioList';

type Props<Value> = {
  isVisible: boolean;
  title: string;
  options: readonly RadioOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  onClose: () => void;
};

/** A single choice that closes as soon as it is made. */
export default function ChoiceSheet<Value extends string>({
  isVisible,
  title,
  options,
  value,
  onChange,
  onClose,
}: Props<Value>): ReactElement {
  return (
    <BottomSheet isVisible={isVisible} title={title} onClose={onClose}>
      <RadioList
        accessibilityLabel={title}
        options={options}
        value={value}
        onChange={newValue => {
          onChange(newValue);
          onClose();
        }}
      />
    </BottomSheet>
  );
}
