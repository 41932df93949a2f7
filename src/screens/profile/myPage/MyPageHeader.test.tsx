import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { makeMutable } from 'react-native-reanimated';
import { renderWithProviders } from '../../../../dev/testing/render';
import { useCurrentUserQuery } from '../../../api/account';
import MemberAvatar from '../../../components/avatar/MemberAvatar';
import MyPageHeader from './MyPageHeader';

const scrollOffset = makeMutable(0);

function SignedInHeader() {
  return useCurrentUserQuery().data ? (
    <MyPageHeader scrollOffset={scrollOffset} />
  ) : null;
}

test('the avatar pauses once the header has scrolled away', async () => {
  await renderWithProviders(<SignedInHeader />);
  fireEvent(await screen.findByText('Dress up'), 'layout', {
    nativeEvent: { layout: { height: 260 } },
  });

  await act(async () => scrollOffset.set(261));

  await waitFor(() =>
    expect(screen.UNSAFE_getByType(MemberAvatar).props.isPaused).toBe(true),
  );
});
