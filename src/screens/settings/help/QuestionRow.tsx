import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Touchable from '../../../components/Touchable';
import { spacing, useTheme } from '../../../theme';

type Props = { question: string; answer: string };

export default function QuestionRow({ question, answer }: Props): ReactElement {
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  return (
    <>
      <Touchable
        feedback="fade"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <AppText
          font="medium"
          color={isExpanded ? 'primaryText' : 'text'}
          style={styles.question}
        >
          {question}
        </AppText>
        <Chevron size={18} color={colors.textSecondary} />
      </Touchable>
      {isExpanded && (
        <AppText color="textSecondary" style={styles.answer}>
          {answer}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  question: { flex: 1 },
  answer: { paddingHorizontal: 14, paddingBottom: 14 },
});
