import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePreferences } from '../../api/preferences';
import AppText from '../../components/AppText';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import Skeleton from '../../components/Skeleton';
import { radii, spacing } from '../../theme';
import AccountActions from './preferences/AccountActions';
import CredentialsGroup from './preferences/CredentialsGroup';
import DisplayGroup from './preferences/DisplayGroup';
import LinkGroups from './preferences/LinkGroups';
import SwitchGroups from './preferences/SwitchGroups';

export default function PreferencesScreen(): ReactElement {
  const { t } = useTranslation();
  const query = usePreferences();
  return (
    <Screen
      isScrollable
      background="canvas"
      header={<ScreenHeader title={t('settings.title')} />}
      contentStyle={styles.content}
    >
      <CredentialsGroup />
      <DisplayGroup />
      <QueryContent
        query={query}
        skeleton={<Skeleton height={320} radius={radii.card} />}
      >
        {preferences => <SwitchGroups preferences={preferences} />}
      </QueryContent>
      <LinkGroups />
      <AccountActions />
      <AppText variant="caption" color="textSecondary" align="center">
        {t('onboarding.welcome.disclaimer')}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingTop: spacing.sm },
});
