import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCurrentUser } from '../../../api/account';
import { useCatalog, useCatalogNames } from '../../../api/catalog';
import AccentTitle from '../../../components/AccentTitle';
import AppText from '../../../components/AppText';
import Touchable from '../../../components/Touchable';
import { useRealtime } from '../../../context/RealtimeContext';
import type { Conversation } from '../../../services/conversationUpdates';
import { createThemedStyles, MIN_TOUCH_TARGET, useTheme } from '../../../theme';

const MAX_OPENER_COUNT = 3;

type Props = { conversation: Conversation };

function useOpeners({ partner, shared_tags }: Conversation): string[] {
  const { t } = useTranslation();
  const { getTagName } = useCatalogNames();
  const sharedTags =
    useCatalog().data?.tags.filter(({ id }) => shared_tags.includes(id)) ?? [];
  const [hobby, secondHobby] = sharedTags.filter(
    ({ kind }) => kind === 'hobby',
  );
  const value = sharedTags.find(({ kind }) => kind === 'value');
  return [
    hobby && t('chat.openers.hobby', { tag: getTagName(hobby.id) }),
    secondHobby &&
      t('chat.openers.secondHobby', { tag: getTagName(secondHobby.id) }),
    value && t('chat.openers.value', { tag: getTagName(value.id) }),
    t('chat.openers.general', { nickname: partner.nickname }),
  ]
    .filter(opener => opener !== undefined)
    .slice(0, MAX_OPENER_COUNT);
}

/** Fills an empty chat with first messages built from shared tags. A tap only drafts one. */
export default function OpenerSuggestions({
  conversation,
}: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { drafts } = useRealtime();
  const openers = useOpeners(conversation);
  const canSend = useCurrentUser().verification === 'approved';
  const { nickname } = conversation.partner;

  /** Replaces an earlier suggestion, but never text that the member typed. */
  function draftOpener(opener: string): void {
    const draft = drafts.getDraft(conversation.id);
    drafts.setDraft(
      conversation.id,
      openers.includes(draft) ? opener : `${draft} ${opener}`.trim(),
    );
  }

  return (
    <View style={styles.container}>
      <AccentTitle
        variant="header"
        align="center"
        text={t('chat.openers.title', { nickname })}
        accent={nickname}
      />
      {canSend && (
        <>
          <AppText variant="secondary" color="textSecondary" align="center">
            {t('chat.openers.hint')}
          </AppText>
          {openers.map(opener => (
            <Touchable
              key={opener}
              onPress={() => draftOpener(opener)}
              style={styles.opener}
            >
              <AppText>{opener}</AppText>
            </Touchable>
          ))}
        </>
      )}
      <View style={styles.safetyNote}>
        <ShieldCheck size={14} color={colors.textSecondary} />
        <AppText
          variant="caption"
          color="textSecondary"
          style={styles.safetyText}
        >
          {t('chat.openers.safety')}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  container: { gap: spacing.sm },
  opener: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.tintBorder,
    borderRadius: radii.card,
    backgroundColor: colors.tint,
  },
  safetyNote: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginTop: spacing.xs,
  },
  safetyText: { flexShrink: 1 },
}));
