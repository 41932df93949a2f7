import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type BlockedMember,
  useBlockedMembers,
  useUnblockMember,
} from '../../api/blocks';
import Button from '../../components/Button';
import ConfirmationDialog from '../../components/ConfirmationDialog';
import EmptyState from '../../components/EmptyState';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { translateError } from '../../i18n/translateError';
import { formatFullDate } from '../../utils/format';
import SafetyList from './SafetyList';

export default function BlockedMembersScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useBlockedMembers();
  const unblock = useUnblockMember();
  // The member outlives `isVisible`, so the title stays during the exit animation.
  const [dialog, setDialog] = useState({
    memberId: '',
    nickname: '',
    isVisible: false,
  });

  function closeDialog(): void {
    setDialog(current => ({ ...current, isVisible: false }));
  }

  function renderMember(member: BlockedMember): ReactElement {
    const nickname = member.nickname ?? t('safety.blocked.formerMember');
    return (
      <ListRow
        label={nickname}
        description={t('safety.blocked.date', {
          date: formatFullDate(member.blocked_at),
        })}
        leading={
          <IconTile icon={UserRoundX} tone="neutral" size={44} isRound />
        }
        trailing={
          <Button
            label={t('safety.blocked.unblock')}
            accessibilityLabel={t('safety.blocked.unblockMember', { nickname })}
            variant="tinted"
            size="small"
            isPill
            onPress={() =>
              setDialog({
                memberId: member.member_id,
                nickname,
                isVisible: true,
              })
            }
          />
        }
      />
    );
  }

  return (
    <Screen
      background="canvas"
      header={<ScreenHeader title={t('safety.blocked.title')} />}
    >
      <SafetyList
        query={query}
        description={t('safety.blocked.description')}
        renderRow={renderMember}
        emptyState={
          <EmptyState
            icon={ShieldCheck}
            title={t('safety.blocked.emptyTitle')}
            titleAccent={t('safety.blocked.emptyAccent')}
            message={t('safety.blocked.emptyMessage')}
          />
        }
      />
      <ConfirmationDialog
        isVisible={dialog.isVisible}
        title={t('safety.blocked.unblockTitle', { nickname: dialog.nickname })}
        message={t('safety.blocked.unblockMessage')}
        confirmLabel={t('safety.blocked.unblock')}
        isPending={unblock.isPending}
        error={unblock.error && translateError(unblock.error, 'safety')}
        onConfirm={() =>
          unblock.mutate(dialog.memberId, { onSuccess: closeDialog })
        }
        onCancel={closeDialog}
        onHidden={unblock.reset}
      />
    </Screen>
  );
}
