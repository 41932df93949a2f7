import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { OwnProfile, TextReview } from '../../../api/profile';
import AppText from '../../../components/AppText';
import SectionHeader from '../../../components/SectionHeader';
import TextField from '../../../components/TextField';
import { translateError } from '../../../i18n/translateError';
import { spacing } from '../../../theme';
import RejectionNotice from '../RejectionNotice';
import ReviewPill from '../ReviewPill';
import { type ProfileFormValues, TEXT_LIMITS } from './profileForm';

type Props = { name: TextReview['field']; profile: OwnProfile };

/** A text input with the review state of its saved text. */
export default function ReviewedTextField({
  name,
  profile,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController<ProfileFormValues, typeof name>({
    name,
  });
  const review = profile.reviews.find(item => item.field === name);
  const label = t(`profile.fields.${name}`);
  const isNickname = name === 'nickname';
  const { nickname } = profile.published;

  function getHint(): string | undefined {
    const isPending = review?.review === 'pending';
    if (isNickname) {
      return isPending && nickname !== profile.nickname
        ? t('profile.editor.pendingNickname', { nickname })
        : t('profile.editor.nicknameHint');
    }
    return isPending ? t('profile.editor.pendingText') : undefined;
  }

  return (
    <View style={styles.field}>
      <SectionHeader
        title={label}
        trailing={
          review && !fieldState.isDirty && <ReviewPill review={review.review} />
        }
      />
      <TextField
        ref={field.ref}
        label={label}
        isLabelHidden
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        multiline={name === 'intro'}
        autoComplete="off"
        placeholder={
          isNickname ? undefined : t(`profile.editor.${name}Placeholder`)
        }
        characterLimit={TEXT_LIMITS[name]}
        hint={getHint()}
        error={
          fieldState.error &&
          translateError(fieldState.error.message, 'profile')
        }
      />
      {review?.reason && (
        <RejectionNotice
          title={t('profile.editor.rejectedTitle')}
          reason={t(`profile.textReasons.${review.reason}`)}
          note={review.note}
        >
          {isNickname && (
            <AppText variant="secondary">
              {t('profile.editor.rejectedNickname', { nickname })}
            </AppText>
          )}
        </RejectionNotice>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
