import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { Button } from 'react-native';
import { createMemberCard } from '../../../dev/testing/createMemberData';
import { FakeServer } from '../../../dev/testing/FakeServer';
import { renderWithProviders } from '../../../dev/testing/render';
import { ApiError } from '../../api/ApiError';
import FavoriteButton from './FavoriteButton';

function RecyclableCell() {
  const [member, setMember] = useState(createMemberCard());
  return (
    <>
      <FavoriteButton member={member} />
      <Button
        title="Recycle"
        onPress={() =>
          setMember(createMemberCard({ id: 'aoi', nickname: 'Aoi' }))
        }
      />
    </>
  );
}

/** Presses the star twice while the first request is pending. The returned function fails both requests. */
async function pressTwiceOnSlowNetwork() {
  const server = new FakeServer();
  let rejectRequest = (_error: Error) => {};
  server.setResponse(
    'PUT /favorites/ren',
    () => new Promise((_resolve, reject) => (rejectRequest = reject)),
  );
  server.setError('DELETE /favorites/ren', 429, 'rate_limited');
  await renderWithProviders(<RecyclableCell />, { server });
  fireEvent.press(await screen.findByLabelText('Add Ren to favorites'));
  fireEvent.press(await screen.findByLabelText('Remove Ren from favorites'));
  await waitFor(() =>
    expect(server.getRequests('PUT /favorites/ren')).toHaveLength(1),
  );

  return {
    server,
    async failRequests() {
      await act(async () =>
        rejectRequest(new ApiError(0, 'network_error', 'Network Error')),
      );
      await screen.findByText(/too many tries/);
    },
  };
}

test('two failed presses leave the member unmarked', async () => {
  const { failRequests } = await pressTwiceOnSlowNetwork();

  await failRequests();

  expect(screen.getByLabelText('Add Ren to favorites')).toBeOnTheScreen();
});

test('a queued press keeps its member when the list recycles the cell', async () => {
  const { server, failRequests } = await pressTwiceOnSlowNetwork();
  fireEvent.press(screen.getByText('Recycle'));

  await failRequests();

  expect(server.getRequests('DELETE /favorites/ren')).toHaveLength(1);
});
