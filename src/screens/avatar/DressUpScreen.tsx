import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createDefaultAppearance } from '../../../avatar/outfit';
import { listAppearanceErrors } from '../../../avatar/validation';
import { useCurrentUser } from '../../api/account';
import {
  useAvatarCatalog,
  useInventory,
  useMemberAvatar,
} from '../../api/avatars';
import AvatarPlaceholder from '../../components/avatar/AvatarPlaceholder';
import ErrorState from '../../components/ErrorState';
import type { RootScreenProps } from '../../navigation/types';
import AvatarEditor from './AvatarEditor';
import EditorLayout from './EditorLayout';

export default function DressUpScreen({
  route,
}: RootScreenProps<'DressUp'>): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const [isFirstAvatar] = useState(user.avatar_hash === null);
  const catalogQuery = useAvatarCatalog();
  const inventoryQuery = useInventory();
  const avatarQuery = useMemberAvatar(user.id, !isFirstAvatar);

  const catalog = catalogQuery.data;
  const defaultFrame = user.gender === 'male' ? 'masculine' : 'feminine';
  const appearance = isFirstAvatar
    ? catalog && createDefaultAppearance(catalog, defaultFrame)
    : avatarQuery.data;
  if (
    catalog &&
    inventoryQuery.data &&
    appearance &&
    listAppearanceErrors(catalog, appearance).length === 0
  ) {
    return (
      <AvatarEditor
        key={route.params?.tryOnItemId}
        catalog={catalog}
        inventory={inventoryQuery.data}
        savedAppearance={appearance}
        isFirstAvatar={isFirstAvatar}
        tryOnItemId={route.params?.tryOnItemId}
      />
    );
  }

  const queries = [
    catalogQuery,
    inventoryQuery,
    ...(isFirstAvatar ? [] : [avatarQuery]),
  ];
  return (
    <EditorLayout isFirstAvatar={isFirstAvatar}>
      {queries.some(query => query.isFetching) ? (
        <View
          accessible
          role="progressbar"
          aria-label={t('common.loading')}
          style={styles.loading}
        >
          <AvatarPlaceholder crop="full" height={380} />
        </View>
      ) : (
        <ErrorState
          error={queries.find(query => query.error)?.error}
          onRetry={() => queries.forEach(query => query.refetch())}
        />
      )}
    </EditorLayout>
  );
}

const styles = StyleSheet.create({ loading: { alignItems: 'center' } });
