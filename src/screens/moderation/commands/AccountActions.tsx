import type { LucideIcon } from 'lucide-react-native';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AccountAction, CaseSummary } from '../../../api/moderation';
import type { Schemas } from '../../../api/types';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import Chip from '../../../components/Chip';
import ChipGroup from '../../../components/ChipGroup';
import Notice from '../../../components/Notice';
import SectionHeader from '../../../components/SectionHeader';
import { spacing } from '../../../theme';
import { createClientId } from '../../../utils/clientId';
import { formatDateTime } from '../../../utils/format';
import { getMemberName } from '../members/getMemberName';
import { useCommands, useUndoEntries } from './CommandsProvider';
import ExplanationSheet, { type Explanation } from './ExplanationSheet';
import { useModalResult } from './useModalResult';
import { useRemovalConfirmation } from './useRemovalConfirmation';

type ActionType = AccountAction['type'];
type SanctionType = Exclude<ActionType, 'reinstate'>;
type Violation = Schemas['Violation'];

const ACTION_TYPES: Record<CaseSummary['status'], ActionType[]> = {
  active: ['warn', 'suspend', 'remove'],
  suspended: ['reinstate', 'suspend', 'remove'],
  removed: ['reinstate'],
  deleted: ['remove'],
};
const ICONS: Record<ActionType, LucideIcon> = {
  warn: TriangleAlert,
  suspend: CirclePause,
  remove: UserX,
  reinstate: UserCheck,
};
const VIOLATIONS: Violation[] = [
  'harassment',
  'sexual_content',
  'spam',
  'fraud',
  'impersonation',
  'underage',
  'other',
];
const DAY_COUNTS = [1, 3, 7, 30, 90];
const DEFAULT_DAY_COUNT = 7;

type Props = {
  member: CaseSummary;
  /** The queue item that `onSanction` decides. */
  itemId?: string;
  /** Receives a warning, suspension or removal, which is otherwise sent on its own. */
  onSanction?: (action: AccountAction) => void;
  /** Further fields of the sheet. */
  children?: ReactNode;
};

export default function AccountActions({
  member,
  itemId,
  onSanction,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { undoQueue } = useCommands();
  const hasUnsentAction = useUndoEntries().some(
    ({ command }) => 'action' in command && command.member.id === member.id,
  );
  const [type, setType] = useState<SanctionType>('warn');
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  const name = getMemberName(member);
  const removal = useRemovalConfirmation(name, t('moderation.removal.message'));

  function scheduleAction(action: AccountAction): void {
    undoQueue.scheduleCommand({
      member,
      action: { ...action, client_id: createClientId() },
    });
  }

  const sheet = useModalResult<Explanation<Violation>>(explanation => {
    const submitSanction = onSanction ?? scheduleAction;
    if (type === 'remove') {
      removal.confirmRemoval(() => submitSanction({ type, ...explanation }));
    } else {
      submitSanction(
        type === 'suspend'
          ? { type, day_count: dayCount, ...explanation }
          : { type, ...explanation },
      );
    }
  });

  function startAction(actionType: ActionType): void {
    if (actionType === 'reinstate') {
      scheduleAction({ type: actionType });
    } else {
      setType(actionType);
      sheet.openModal();
    }
  }

  return (
    <View style={styles.section}>
      <AppText role="heading" variant="overline" color="textSecondary">
        {t('moderation.actions.title')}
      </AppText>
      <ButtonRow>
        {ACTION_TYPES[member.status].map(actionType => (
          <Button
            key={actionType}
            label={t(`moderation.actions.${actionType}`)}
            icon={ICONS[actionType]}
            variant={actionType === 'remove' ? 'tinted' : 'neutral'}
            size="small"
            isDisabled={hasUnsentAction}
            onPress={() => startAction(actionType)}
            style={styles.button}
          />
        ))}
      </ButtonRow>
      <ExplanationSheet
        {...sheet.modalProps}
        draftKey={itemId ?? member.id}
        title={t(`moderation.actions.sheetTitles.${type}`, { name })}
        submitLabel={t(`moderation.actions.submitLabels.${type}`)}
        reasons={VIOLATIONS.map(value => ({
          value,
          label: t(`common.violations.${value}`),
        }))}
        onSubmit={sheet.submitResult}
        onClose={sheet.closeModal}
      >
        {children}
        {type === 'suspend' && (
          <View style={styles.section}>
            <SectionHeader title={t('moderation.form.period')} />
            <ChipGroup>
              {DAY_COUNTS.map(count => (
                <Chip
                  key={count}
                  label={t('moderation.form.days', { count })}
                  isSelected={count === dayCount}
                  onPress={() => setDayCount(count)}
                />
              ))}
            </ChipGroup>
            {member.suspended_until && (
              <Notice
                tone="warning"
                message={t('moderation.form.replacesSuspension', {
                  time: formatDateTime(member.suspended_until),
                })}
              />
            )}
          </View>
        )}
      </ExplanationSheet>
      {removal.dialog}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  button: { gap: 6, paddingHorizontal: spacing.sm },
});
