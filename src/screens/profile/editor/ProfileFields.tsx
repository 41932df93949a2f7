import type { LucideIcon } from 'lucide-react-native';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { OwnProfile } from '../../../api/profile';
import AppText from '../../../components/AppText';
import IconTile from '../../../components/IconTile';
import PurposePicker from '../../../components/PurposePicker';
import SectionHeader from '../../../components/SectionHeader';
import TextField from '../../../components/TextField';
import { translateError } from '../../../i18n/translateError';
import { createThemedStyles } from '../../../theme';
import FrequencyField from './FrequencyField';
import PrefectureField from './PrefectureField';
import type { ProfileFormValues } from './profileForm';
import ReviewedTextField from './ReviewedTextField';
import TagsField from './TagsField';

export default function ProfileFields({
  profile,
}: {
  profile: OwnProfile;
}): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const purpose = useController<ProfileFormValues, 'purpose'>({
    name: 'purpose',
  });
  const height = useController<ProfileFormValues, 'height'>({ name: 'height' });
  return (
    <View style={styles.fields}>
      <AudienceHeading
        icon={Globe}
        title={t('profile.editor.publicTitle')}
        message={t('profile.editor.guidance')}
      />
      <ReviewedTextField name="nickname" profile={profile} />
      <ReviewedTextField name="intro" profile={profile} />
      <TagsField />
      <View style={styles.field}>
        <SectionHeader title={t('profile.fields.purpose')} />
        <PurposePicker
          selectedPurposes={[purpose.field.value]}
          onSelect={purpose.field.onChange}
        />
      </View>
      <PrefectureField />
      <View style={styles.divider} />
      <AudienceHeading
        icon={Lock}
        title={t('profile.editor.privateTitle')}
        message={t('profile.editor.privateMessage')}
      />
      <TextField
        ref={height.field.ref}
        label={t('profile.fields.height')}
        value={height.field.value}
        onChangeText={height.field.onChange}
        keyboardType="number-pad"
        trailing={
          <AppText color="textSecondary">
            {t('profile.editor.heightUnit')}
          </AppText>
        }
        error={
          height.fieldState.error &&
          translateError(height.fieldState.error.message, 'profile')
        }
      />
      <ReviewedTextField name="job" profile={profile} />
      <ReviewedTextField name="education" profile={profile} />
      <FrequencyField name="drinking" />
      <FrequencyField name="smoking" />
    </View>
  );
}

type HeadingProps = { icon: LucideIcon; title: string; message: string };

function AudienceHeading({ icon, title, message }: HeadingProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <IconTile icon={icon} size={40} />
      <View style={styles.headingTexts}>
        <AppText role="heading" variant="header">
          {title}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {message}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  fields: { gap: 20, paddingTop: spacing.sm },
  field: { gap: spacing.sm },
  divider: {
    height: spacing.sm,
    marginHorizontal: -spacing.xl,
    marginVertical: spacing.xs,
    backgroundColor: colors.fill,
  },
  heading: { flexDirection: 'row', gap: spacing.md },
  headingTexts: { flex: 1, gap: 2 },
}));
