import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Eye from 'lucide-react-native/icons/eye';
import Image from 'lucide-react-native/icons/image';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../../api/account';
import type { Schemas } from '../../../api/types';
import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';
import StatusBadge from '../../../components/StatusBadge';
import ReviewPill from '../ReviewPill';

type ReviewedItems = readonly { review: Schemas['ReviewStatus'] }[];

/** Counts the rejected items, or the pending ones when none is rejected. */
function ReviewCountPill({
  items,
}: {
  items: ReviewedItems;
}): ReactElement | null {
  const { t } = useTranslation();
  const review = items.some(item => item.review === 'rejected')
    ? 'rejected'
    : 'pending';
  const value = items.filter(item => item.review === review).length;
  return value > 0 ? (
    <ReviewPill
      review={review}
      label={t(`profile.myPage.${review}Count`, { value })}
    />
  ) : null;
}

type Props = { textReviews: ReviewedItems; photos: ReviewedItems };

export default function MyPageMenu({
  textReviews,
  photos,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { verification } = useCurrentUser();
  return (
    <>
      <ListGroup>
        <ListRow
          icon={PencilLine}
          label={t('profile.myPage.editProfile')}
          status={<ReviewCountPill items={textReviews} />}
          onPress={() => navigate('ProfileEditor')}
        />
        <ListRow
          icon={Image}
          label={t('profile.myPage.photos')}
          status={<ReviewCountPill items={photos} />}
          onPress={() => navigate('PhotoManager')}
        />
        <ListRow
          icon={ShieldCheck}
          label={t('profile.myPage.verification')}
          status={
            verification === 'none' ? (
              <StatusBadge label={t('profile.myPage.notVerified')} />
            ) : (
              <ReviewPill review={verification} />
            )
          }
          onPress={() => navigate('AgeVerification')}
        />
        <ListRow
          icon={Eye}
          label={t('profile.myPage.preview')}
          onPress={() => navigate('ProfilePreview')}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon={ShoppingBag}
          label={t('profile.myPage.shop')}
          onPress={() => navigate('Shop')}
        />
        <ListRow
          icon={Star}
          label={t('profile.myPage.favorites')}
          onPress={() => navigate('Favorites')}
        />
        <ListRow
          icon={Ban}
          label={t('profile.myPage.blockedMembers')}
          onPress={() => navigate('BlockedMembers')}
        />
        <ListRow
          icon={Settings}
          label={t('profile.myPage.settings')}
          onPress={() => navigate('Preferences')}
        />
      </ListGroup>
    </>
  );
}
