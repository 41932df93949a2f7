import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../../api/ApiError';
import type { Catalog } from '../../../api/catalog';
import { type OwnProfile, useUpdateProfile } from '../../../api/profile';
import Button from '../../../components/Button';
import DiscardChangesDialog from '../../../components/DiscardChangesDialog';
import FieldError from '../../../components/FieldError';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import { useToast } from '../../../components/ToastProvider';
import { translateError } from '../../../i18n/translateError';
import ProfileFields from './ProfileFields';
import {
  createChanges,
  createFormValues,
  createProfileSchema,
  type ProfileFormValues,
} from './profileForm';

type Props = { profile: OwnProfile; catalog: Catalog };

export default function ProfileEditor({
  profile,
  catalog,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const update = useUpdateProfile();
  const form = useForm<ProfileFormValues>({
    resolver: yupResolver(createProfileSchema(catalog.tags)),
    // A refetched profile replaces a cached one in the fields that were not edited.
    values: createFormValues(profile),
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const { dirtyFields, errors } = form.formState;
  const hasChanges = Object.keys(dirtyFields).length > 0;
  const hasFieldErrors = Object.keys(errors).length > 0;

  // Runs after the render in which DiscardChangesDialog stops blocking.
  useEffect(() => {
    if (update.isSuccess) {
      navigation.goBack();
    }
  }, [navigation, update.isSuccess]);

  function showFieldErrors(error: Error): void {
    if (hasErrorCode(error, 'validation_failed')) {
      Object.entries(error.fields).forEach(([path, code], index) => {
        const name = path.replace('detail.', '') as keyof ProfileFormValues;
        form.setError(name, { message: code }, { shouldFocus: index === 0 });
      });
    }
  }

  function saveProfile(values: ProfileFormValues): void {
    update.mutate(createChanges(values, dirtyFields), {
      onError: showFieldErrors,
      onSuccess({ nickname, published, reviews }) {
        const isTextWithheld = reviews.some(
          ({ field, review }) =>
            review === 'pending' &&
            dirtyFields[field] &&
            (field !== 'nickname' || nickname !== published.nickname),
        );
        showToast(
          t(
            isTextWithheld
              ? 'profile.editor.savedForReview'
              : 'profile.editor.saved',
          ),
        );
      },
    });
  }

  const requestError = hasErrorCode(update.error, 'validation_failed')
    ? null
    : update.error;
  return (
    <FormProvider {...form}>
      <Screen
        isScrollable
        gutter="form"
        header={<ScreenHeader title={t('profile.editor.title')} />}
        footer={
          <>
            <FieldError
              message={
                hasFieldErrors
                  ? t('profile.editor.checkFields')
                  : requestError && translateError(requestError, 'profile')
              }
            />
            <Button
              label={t('common.save')}
              isDisabled={!hasChanges}
              isPending={update.isPending}
              onPress={form.handleSubmit(saveProfile)}
            />
          </>
        }
      >
        <ProfileFields profile={profile} />
        <DiscardChangesDialog hasChanges={hasChanges && !update.isSuccess} />
      </Screen>
    </FormProvider>
  );
}
