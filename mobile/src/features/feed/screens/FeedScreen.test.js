import { fireEvent, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '../../../../App';
import { buildFeedItem, buildPersonalBestItem } from '../../../../tests/builders';
import { createFakeServices } from '../../../../tests/fakes/createFakeServices';
import { PersonalBestCard } from '../components/achievementCards';
import { SessionCard } from '../components/SessionCard';

// The real cards, wrapped to record their renders.
jest.mock('../components/SessionCard', () => ({
  SessionCard: jest.fn(jest.requireActual('../components/SessionCard').SessionCard),
}));
jest.mock('../components/achievementCards', () => ({
  PersonalBestCard: jest.fn(jest.requireActual('../components/achievementCards').PersonalBestCard),
}));

const CARD_COUNT = 500;
const targetItem = buildFeedItem(CARD_COUNT, { playerName: 'Toni Teammate' });
const highFivedItem = buildFeedItem(CARD_COUNT, {
  playerName: 'Toni Teammate',
  hasHighFived: true,
  highFiveCount: 2,
  highFiveNames: ['Casey Coach'],
});
const otherItems = Array.from({ length: CARD_COUNT - 2 }, (_, index) =>
  buildFeedItem(index),
).reverse();

const RESPONSES = {
  '/me': {
    user: { id: 'user-1' },
    memberships: [
      { id: 'parent-1', role: 'parent', linkedPlayerIds: ['player-1'], team: { name: 'Hawks' } },
    ],
    pendingInvites: [],
  },
  '/notifications': { items: [], unreadCount: 0 },
  '/feed': { items: [buildPersonalBestItem(targetItem), targetItem, ...otherItems] },
  [`/sessions/${targetItem.id}/high-five`]: { hasHighFived: true, highFiveCount: 1 },
  [`/sessions/${targetItem.id}/feed-items`]: {
    items: [buildPersonalBestItem(highFivedItem), highFivedItem],
  },
};

function listRenderedSessionIds(Card) {
  return [...new Set(Card.mock.calls.map(([{ session }]) => session.id))];
}

beforeAll(() => jest.useFakeTimers());
afterAll(() => jest.useRealTimers());

test("a high-five in a 500-card feed renders only that session's cards again", async () => {
  const services = createFakeServices({
    httpAdapter: async ({ url }) => ({ status: 200, data: JSON.stringify(RESPONSES[url]) }),
    createWebSocket: () => ({ close() {} }),
  });
  await services.secureStorage.setToken('token');
  await renderAsync(<App services={services} />, { wrapper: SafeAreaProvider });
  await waitFor(() => expect(listRenderedSessionIds(SessionCard).length).toBeGreaterThan(1));
  jest.clearAllMocks();

  fireEvent.press(screen.getAllByLabelText('High-five Toni Teammate, 0 so far')[0]);
  await screen.findAllByLabelText('High-five Toni Teammate, 2 so far');

  expect(listRenderedSessionIds(SessionCard)).toEqual([targetItem.id]);
  expect(listRenderedSessionIds(PersonalBestCard)).toEqual([targetItem.id]);
});
