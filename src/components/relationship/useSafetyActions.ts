import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import type { MenuAction } from '../ActionMenuSheet';

/** The menu rows that report and block a member. */
export function useSafetyActions(member: {
  memberId: string;
  nickname: string;
}): MenuAction[] {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return [
    {
      label: t('relationships.menu.report'),
      icon: Flag,
      isDestructive: true,
      onPress: () =>
        navigation.navigate('ReportForm', {
          ...member,
          targetKind: 'profile',
          targetRef: member.memberId,
        }),
    },
    {
      label: t('relationships.menu.block'),
      icon: Ban,
      isDestructive: true,
      onPress: () => navigation.navigate('BlockConfirmation', member),
    },
  ];
}
