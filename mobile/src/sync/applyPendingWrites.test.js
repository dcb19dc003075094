import { buildFeedItem, buildPersonalBestItem, buildWrite } from '../../tests/builders';
import { applyPendingWrites } from './applyPendingWrites';

const item = buildFeedItem(1);
const listIds = (items) => items.map(({ id }) => id);

test('new sessions come first, the newest on top', () => {
  const writes = [buildWrite('createSession', 'older'), buildWrite('createSession', 'newer')];

  expect(listIds(applyPendingWrites([item], writes))).toEqual(['newer', 'older', item.id]);
});

test('a create whose response was lost does not repeat its card', () => {
  const writes = [buildWrite('createSession', item.id)];

  expect(listIds(applyPendingWrites([item], writes))).toEqual([item.id]);
});

test('the last edit of a field wins', () => {
  const writes = [30, 40].map((reps) => buildWrite('updateSession', item.id, { body: { reps } }));

  expect(applyPendingWrites([item], writes)[0].session.reps).toBe(40);
});

test("a deletion removes the session's achievement cards too", () => {
  const writes = [buildWrite('deleteSession', item.id)];

  expect(applyPendingWrites([buildPersonalBestItem(item), item], writes)).toEqual([]);
});

test('a rejected deletion shows the card again', () => {
  const writes = [buildWrite('deleteSession', item.id, { status: 'rejected' })];

  expect(listIds(applyPendingWrites([item], writes))).toEqual([item.id]);
});

test.each([
  { hasHighFived: false, toggles: [true], expectedCount: 4 },
  { hasHighFived: false, toggles: [true, false], expectedCount: 3 },
  { hasHighFived: true, toggles: [true], expectedCount: 3 },
  { hasHighFived: true, toggles: [false], expectedCount: 2 },
])(
  '3 high-fives with hasHighFived $hasHighFived and writes $toggles give $expectedCount',
  ({ hasHighFived, toggles, expectedCount }) => {
    const items = [buildFeedItem(1, { hasHighFived, highFiveCount: 3 })];
    const writes = toggles.map((value) =>
      buildWrite('setHighFive', item.id, { body: { hasHighFived: value } }),
    );

    expect(applyPendingWrites(items, writes)[0].session.highFiveCount).toBe(expectedCount);
  },
);

test('an upload that the server already has is listed once', () => {
  const media = [{ id: 'media-1', url: '/media/1.jpg' }];
  const writes = [buildWrite('uploadMedia', item.id, { body: { id: 'media-1' } })];

  expect(applyPendingWrites([buildFeedItem(1, { media })], writes)[0].session.media).toEqual(media);
});

test('an item with no write keeps its identity', () => {
  expect(applyPendingWrites([item], [buildWrite('deleteSession', 'other')])[0]).toBe(item);
});
