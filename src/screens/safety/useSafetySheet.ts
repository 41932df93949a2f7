import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../api/ApiError';
import { useBlockMember } from '../../api/blocks';
import { getCachedPost } from '../../api/community';
import { useToast } from '../../components/ToastProvider';
import { translateError } from '../../i18n/translateError';
import type { RootNavigation } from '../../navigation/types';

/** Routes about one member, which have nothing to show once that member is blocked. */
const MEMBER_ROUTE_NAMES = ['MemberProfile', 'ChatRoom', 'StageCelebration'];

type SafetySheet = {
  sheetProps: {
    isInline: true;
    isVisible: boolean;
    onClose: () => void;
    onHidden: () => void;
  };
  blockMember: () => void;
  isBlocking: boolean;
  blockError: string | null;
};

/** The state of an overlay route whose sheet can block a member. Hiding the sheet pops the route. */
export function useSafetySheet({
  memberId,
  nickname,
}: {
  memberId: string;
  nickname: string;
}): SafetySheet {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { showToast } = useToast();
  const queryClient = useQueryClient();
  const block = useBlockMember();
  const [isClosed, setIsClosed] = useState(false);
  const isMemberHidden =
    block.isSuccess || hasErrorCode(block.error, 'not_found');

  function closeSheet(): void {
    if (!block.isPending) {
      setIsClosed(true);
    }
  }

  function isAboutMember({
    name,
    params,
  }: {
    name: string;
    params?: object;
  }): boolean {
    if (params && 'postId' in params) {
      return (
        getCachedPost(queryClient, String(params.postId))?.author.id ===
        memberId
      );
    }
    return MEMBER_ROUTE_NAMES.includes(name);
  }

  function leaveRoute(): void {
    if (!isMemberHidden) {
      navigation.goBack();
      return;
    }
    const routesBelow = navigation.getState().routes.slice(0, -1).reverse();
    navigation.pop(1 + routesBelow.findIndex(route => !isAboutMember(route)));
    showToast(
      t(block.isSuccess ? 'safety.block.done' : 'safety.block.unavailable', {
        nickname,
      }),
    );
  }

  return {
    sheetProps: {
      isInline: true,
      isVisible: !isClosed && !isMemberHidden,
      onClose: closeSheet,
      onHidden: leaveRoute,
    },
    blockMember: () => block.mutate(memberId),
    isBlocking: block.isPending || isMemberHidden,
    blockError:
      block.isError && !isMemberHidden
        ? translateError(block.error, 'safety')
        : null,
  };
}
