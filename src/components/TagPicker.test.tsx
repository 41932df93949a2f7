import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { createCatalog } from '../../dev/testing/createCatalog';
import { FakeServer } from '../../dev/testing/FakeServer';
import { renderWithProviders } from '../../dev/testing/render';
import TagPicker from './TagPicker';

function StatefulTagPicker({ initialIds }: { initialIds: string[] }) {
  const [selectedIds, setSelectedIds] = useState(initialIds);
  return (
    <TagPicker
      selectedIds={selectedIds}
      onChange={setSelectedIds}
      maxCount={2}
    />
  );
}

async function renderPicker(initialIds: string[] = []) {
  const server = new FakeServer();
  server.setResponse('GET /catalog', createCatalog());
  await renderWithProviders(<StatefulTagPicker initialIds={initialIds} />, {
    server,
  });
  await screen.findByLabelText('Cooking');
}

test('a hiragana search finds a tag whose Japanese name is in katakana', async () => {
  await renderPicker();

  fireEvent.changeText(screen.getByLabelText('Search tags'), 'さうな');

  expect(screen.getByRole('checkbox')).toHaveAccessibleName('Sauna');
});

test('a search without results says so', async () => {
  await renderPicker();

  fireEvent.changeText(screen.getByLabelText('Search tags'), 'zzz');

  expect(screen.getByText(/No tag matches “zzz”/)).toBeOnTheScreen();
});

test('expanding the hobbies lists the less popular ones', async () => {
  await renderPicker();
  expect(screen.queryByLabelText('Pottery')).not.toBeOnTheScreen();

  fireEvent.press(screen.getByText('All 110 hobbies'));

  expect(screen.getByLabelText('Pottery')).toBeOnTheScreen();
});

test('a less popular tag stays listed after it is deselected', async () => {
  await renderPicker(['pottery']);

  fireEvent.press(screen.getByLabelText('Pottery'));

  expect(screen.getByLabelText('Pottery')).not.toBeChecked();
});

test('reaching maxCount disables only the unselected tags', async () => {
  await renderPicker(['cooking', 'cats']);

  expect(screen.getByLabelText('Travel')).toBeDisabled();
  expect(screen.getByLabelText('Cats')).toBeEnabled();
});
