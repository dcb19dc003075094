import { act, renderHook } from '@testing-library/react-native';

import { useHeldFeedItems } from './useHeldFeedItems';

function renderFeed(initialIds, scrollOffset) {
  const { result, rerender } = renderHook((ids) => useHeldFeedItems(ids.map((id) => ({ id }))), {
    initialProps: initialIds,
  });
  const scrollTo = (y) =>
    act(() => result.current.handleScroll({ nativeEvent: { contentOffset: { y } } }));
  const getState = () => ({
    visibleIds: result.current.visibleItems.map(({ id }) => id),
    heldCount: result.current.heldCount,
  });
  scrollTo(scrollOffset);
  return { setIds: rerender, scrollTo, getState };
}

test('at the top, a new card shows at once', () => {
  const feed = renderFeed(['a', 'b'], 0);

  feed.setIds(['new', 'a', 'b']);

  expect(feed.getState()).toEqual({ visibleIds: ['new', 'a', 'b'], heldCount: 0 });
});

test('while scrolled down, a new card is held back', () => {
  const feed = renderFeed(['a', 'b'], 400);

  feed.setIds(['new', 'a', 'b']);

  expect(feed.getState()).toEqual({ visibleIds: ['a', 'b'], heldCount: 1 });
});

test('a new card under an unsent one is held back too', () => {
  const feed = renderFeed(['unsent', 'a', 'b'], 400);

  feed.setIds(['unsent', 'new', 'a', 'b']);

  expect(feed.getState()).toEqual({ visibleIds: ['unsent', 'a', 'b'], heldCount: 1 });
});

test('the next page is not held back', () => {
  const feed = renderFeed(['a', 'b'], 400);

  feed.setIds(['a', 'b', 'older']);

  expect(feed.getState()).toEqual({ visibleIds: ['a', 'b', 'older'], heldCount: 0 });
});

test('scrolling to the top releases the held cards', () => {
  const feed = renderFeed(['a', 'b'], 400);
  feed.setIds(['new', 'a', 'b']);

  feed.scrollTo(0);

  expect(feed.getState()).toEqual({ visibleIds: ['new', 'a', 'b'], heldCount: 0 });
});
