import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionMenuSheet from '../../components/ActionMenuSheet';
import IconButton from '../../components/IconButton';
import { useRelationshipActions } from '../../components/relationship/useRelationshipActions';

type Props = { memberId: string; nickname: string };

export default function ProfileMenu({
  memberId,
  nickname,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isVisible, setIsVisible] = useState(false);
  const { actions, confirmation } = useRelationshipActions({
    memberId,
    nickname,
  });
  const safetyActions = [
    {
      label: t('relationships.profile.report'),
      icon: Flag,
      isDestructive: true,
      onPress: () =>
        navigation.navigate('ReportForm', {
          targetKind: 'profile',
          targetRef: memberId,
          memberId,
          nickname,
        }),
    },
    {
      label: t('relationships.profile.block'),
      icon: Ban,
      isDestructive: true,
      onPress: () =>
        navigation.navigate('BlockConfirmation', { memberId, nickname }),
    },
  ];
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
