import fc from 'fast-check';
import { createMessage } from '../../dev/chat/chatFactories';
import {
  getCatchUpSequence,
  hasOlderMessages,
  hasSequenceGap,
  mergeCatchUpPage,
  mergeMessages,
} from './messageHistory';
import type { Message } from './socketEvents';

function createHistory(...sequences: number[]) {
  return sequences.map(sequence => createMessage(sequence));
}

function listSequences(history: Message[]) {
  return history.map(({ sequence }) => sequence);
}

test('merging in any order, with repeats, gives each message once, newest first', () => {
  fc.assert(
    fc.property(
      fc.array(fc.array(fc.integer({ min: 1, max: 30 }))),
      batches => {
        const history = batches.reduce<Message[]>(
          (merged, batch) => mergeMessages(merged, createHistory(...batch)),
          [],
        );

        expect(listSequences(history)).toEqual(
          [...new Set(batches.flat())].sort((a, b) => b - a),
        );
      },
    ),
    { seed: 5 },
  );
});

test('one catch-up ends at the newest message and leaves no gap, whatever was missed', () => {
  const pageSize = 5;
  fc.assert(
    fc.property(
      fc.uniqueArray(fc.integer({ min: 1, max: 20 })),
      receivedSequences => {
        const history = mergeMessages([], createHistory(...receivedSequences));
        const missed = Array.from(
          { length: 20 - getCatchUpSequence(history, false) },
          (_, index) => createMessage(20 - index),
        );

        const result = mergeCatchUpPage(history, {
          items: missed.slice(0, pageSize),
          next_cursor: missed.length > pageSize ? 'next' : null,
        });

        expect(listSequences(result)).toEqual(
          result.map((_, index) => 20 - index),
        );
        expect(result).not.toHaveLength(0);
      },
    ),
    { seed: 5 },
  );
});

test.each([
  [[], false],
  [[9, 8, 7], false],
  [[9, 7], true],
])('the history %j has a gap: %s', (sequences, expected) => {
  expect(hasSequenceGap(createHistory(...sequences))).toBe(expected);
});

test('a catch-up starts before the first gap', () => {
  expect(getCatchUpSequence(createHistory(9, 7, 5, 4), false)).toBe(5);
});

test('a catch-up fetches locked messages again', () => {
  expect(
    getCatchUpSequence([createMessage(1, { is_locked: true })], false),
  ).toBe(0);
});

test.each([
  [true, 0],
  [false, 1],
])(
  'with a withheld face photo and sharesFacePhotos %s, a catch-up starts after %i',
  (sharesFacePhotos, expectedSequence) => {
    const history = [createMessage(1, { type: 'face_share', body: null })];

    expect(getCatchUpSequence(history, sharesFacePhotos)).toBe(
      expectedSequence,
    );
  },
);

test('a history has older messages until it reaches sequence 1', () => {
  expect(
    [createHistory(3, 2), createHistory(2, 1)].map(hasOlderMessages),
  ).toEqual([true, false]);
});
