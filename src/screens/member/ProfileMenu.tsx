import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionMenuSheet from '../../components/ActionMenuSheet';
import IconButton from '../../components/IconButton';
import { useRelationshipActions } from '../../components/relationship/useRelationshipActions';
import { useSafetyActions } from '../../components/relationship/useSafetyActions';

type Props = { memberId: string; nickname: string };

export default function ProfileMenu({
  memberId,
  nickname,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const { actions, confirmation } = useRelationshipActions({
    memberId,
    nickname,
  });
  const safetyActions = useSafetyActions({ memberId, nickname });

  return (
    <>
      <IconButton
        icon={Ellipsis}
        variant="surface"
        accessibilityLabel={t('common.more')}
        onPress={() => setIsVisible(true)}
      />
      <ActionMenuSheet
        isVisible={isVisible}
        onClose={() => setIsVisible(false)}
        title={nickname}
        actions={[...actions, ...safetyActions]}
      />
      {confirmation}
    </>
  );
}
