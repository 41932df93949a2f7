import { createMemberCard } from '../../dev/testing/createMemberData';
import { flattenCardPages } from './memberCards';

test('a member who appears on two pages keeps their first position', () => {
  const pages = [
    ['ren', 'mio'],
    ['jin', 'ren'],
  ].map(ids => ({
    items: ids.map(id => createMemberCard({ id })),
    next_cursor: null,
  }));

  const cards = flattenCardPages({ pages, pageParams: [] });

  expect(cards.map(card => card.id)).toEqual(['ren', 'mio', 'jin']);
});
