import fc from 'fast-check';
import {
  extendHistory,
  getNewestSequence,
  getOldestSequence,
  hasNewerMessages,
} from '../../../app/src/utils/messageHistory';
import { assertProperty } from '../../support/properties';

const createHistory = (oldestSequence, newestSequence) => ({
  messages: Array.from({ length: newestSequence - oldestSequence + 1 }, (_, index) => ({
    sequence: oldestSequence + index,
  })),
  lastSequence: newestSequence,
});

const historyArbitrary = fc
  .tuple(fc.integer({ min: 1, max: 30 }), fc.nat(10))
  .map(([oldestSequence, extraCount]) =>
    createHistory(oldestSequence, oldestSequence + extraCount),
  );

test('pages in any order leave neither a gap nor a duplicate', () => {
  assertProperty(
    fc.property(fc.array(historyArbitrary, { minLength: 1 }), (pages) => {
      const history = pages.reduce(extendHistory);
      const expected = createHistory(getOldestSequence(history), getNewestSequence(history));
      expect(history.messages).toEqual(expected.messages);
    }),
  );
});

test('a stale page does not drop a newer message', () => {
  expect(extendHistory(createHistory(3, 6), createHistory(1, 5))).toEqual(createHistory(1, 6));
});

test('a message after a gap marks the history as incomplete', () => {
  expect(hasNewerMessages(extendHistory(createHistory(1, 3), createHistory(5, 5)))).toBe(true);
});
