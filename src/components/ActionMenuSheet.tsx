import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, useRef } from 'react';
import { StyleSheet } from 'react-native';
import BottomSheet from './BottomSheet';
import IconTile from './IconTile';
import ListRow from './ListRow';

export type MenuAction = {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  description?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
};

type Props = {
  isVisible: boolean;
  onClose: () => void;
  title: string;
  actions: readonly MenuAction[];
};

/** Runs the selected action once the sheet is hidden, so that the action can present a modal. */
export default function ActionMenuSheet({
  isVisible,
  onClose,
  title,
  actions,
}: Props): ReactElement {
  const selectedAction = useRef<MenuAction | null>(null);

  function selectAction(action: MenuAction): void {
    selectedAction.current = action;
    onClose();
  }

  function runSelectedAction(): void {
    const action = selectedAction.current;
    selectedAction.current = null;
    action?.onPress();
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      onHidden={runSelectedAction}
      title={title}
      contentStyle={styles.content}
    >
      {actions.map(action => (
        <ListRow
          key={action.label}
          label={action.label}
          description={action.description}
          leading={
            <IconTile
              icon={action.icon}
              size={36}
              tone={action.isDestructive ? 'primary' : 'neutral'}
            />
          }
          hasChevron={false}
          isDestructive={action.isDestructive}
          isDisabled={action.isDisabled}
          onPress={() => selectAction(action)}
        />
      ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0, paddingHorizontal: 10, paddingTop: 0 },
});
