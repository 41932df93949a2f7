import { createMemoryStorage } from '../../dev/adapters/memoryStorage';
import { Drafts } from './Drafts';

test('a draft survives a restart', async () => {
  const storage = createMemoryStorage();
  const drafts = new Drafts(storage);
  drafts.setDraft('conversation', 'Half a thought');
  await drafts.texts.waitUntilIdle();

  const restored = new Drafts(storage);
  await restored.texts.waitUntilIdle();

  expect(restored.getDraft('conversation')).toBe('Half a thought');
});

test.each(['{"conversation":', 'null', '{"conversation":7}'])(
  'the corrupt entry %s is dropped',
  async entry => {
    const storage = createMemoryStorage();
    await storage.setItem('drafts', entry);

    const drafts = new Drafts(storage);
    await drafts.texts.waitUntilIdle();

    expect(drafts.getDraft('conversation')).toBe('');
  },
);

test('the released storage format is restored', async () => {
  const storage = createMemoryStorage();
  await storage.setItem('drafts', '{"c1":"Hello"}');

  const drafts = new Drafts(storage);
  await drafts.texts.waitUntilIdle();

  expect(drafts.getDraft('c1')).toBe('Hello');
});
