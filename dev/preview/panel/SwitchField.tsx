import type { ReactElement } from 'react';
import { isSwitchOn, setSwitch, type SwitchName } from '../switches';

type Props = { name: SwitchName; label: string };

export default function SwitchField({ name, label }: Props): ReactElement {
  return (
    <label>
      <input
        type="checkbox"
        defaultChecked={isSwitchOn(name)}
        onChange={event => setSwitch(name, event.target.checked)}
      />
      {label}
    </label>
  );
}
