import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import BottomSheet from '../../../components/BottomSheet';
import Button from '../../../components/Button';
import ChipGroup from '../../../components/ChipGroup';
import FieldError from '../../../components/FieldError';
import SectionHeader from '../../../components/SectionHeader';
import TagChip from '../../../components/TagChip';
import TagPicker, {
  MAX_TAG_COUNT,
  MIN_HOBBY_COUNT,
} from '../../../components/TagPicker';
import TextLink from '../../../components/TextLink';
import { translateError } from '../../../i18n/translateError';
import { spacing } from '../../../theme';
import type { ProfileFormValues } from './profileForm';

export default function TagsField(): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController<ProfileFormValues, 'tags'>({
    name: 'tags',
  });
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = (): void => setIsSheetVisible(false);
  return (
    <View style={styles.field}>
      <SectionHeader
        title={t('profile.fields.tags')}
        trailing={
          <TextLink
            icon={Pencil}
            label={t('common.edit')}
            accessibilityLabel={t('profile.editor.editTags')}
            onPress={() => setIsSheetVisible(true)}
          />
        }
      />
      <ChipGroup>
        {field.value.map(tagId => (
          <TagChip key={tagId} tagId={tagId} />
        ))}
      </ChipGroup>
      <FieldError
        message={
          fieldState.error &&
          translateError(fieldState.error.message, 'profile')
        }
      />
      <BottomSheet
        isVisible={isSheetVisible}
        isFullHeight
        title={t('profile.fields.tags')}
        onClose={closeSheet}
        footer={<Button label={t('common.done')} onPress={closeSheet} />}
      >
        <TagPicker
          selectedIds={field.value}
          onChange={field.onChange}
          maxCount={MAX_TAG_COUNT}
          minHobbyCount={MIN_HOBBY_COUNT}
        />
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.md },
});
