import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SegmentedTabs from '../../components/SegmentedTabs';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import QuestionGroups from './help/QuestionGroups';
import SafetyTips from './help/SafetyTips';

export default function HelpScreen({
  navigation,
}: RootScreenProps<'Help'>): ReactElement {
  const { t } = useTranslation();
  const [tab, setTab] = useState<'questions' | 'safety'>('questions');
  return (
    <Screen
      isScrollable
      background="canvas"
      header={<ScreenHeader title={t('settings.help.title')} />}
      footer={
        <Button
          variant="outlined"
          label={t('settings.support.title')}
          onPress={() => navigation.navigate('SupportRequest')}
        />
      }
      contentStyle={styles.content}
    >
      <SegmentedTabs
        value={tab}
        onChange={setTab}
        options={[
          {
            value: 'questions',
            label: t('settings.help.questionsTab'),
            icon: CircleQuestionMark,
          },
          {
            value: 'safety',
            label: t('settings.help.safetyTab'),
            icon: ShieldCheck,
          },
        ]}
      />
      {tab === 'questions' ? <QuestionGroups /> : <SafetyTips />}
      <Notice message={t('settings.help.disclaimer')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 20, paddingTop: spacing.sm },
});
