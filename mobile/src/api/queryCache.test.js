import { ApiError } from './ApiError';
import { createQueryClient } from './queryCache';

const QUERY_KEY = ['stats', '/players/ada/stats'];
const NETWORK_ERROR = new ApiError({ code: 'network' });

async function readDataAfterFailures(...errors) {
  const queryClient = createQueryClient();
  queryClient.setQueryData(QUERY_KEY, 'cached stats');
  for (const error of errors) {
    const queryFn = jest.fn().mockRejectedValue(error);
    await queryClient.prefetchQuery({ queryKey: QUERY_KEY, queryFn, staleTime: 0 });
  }
  return queryClient.getQueryData(QUERY_KEY);
}

test('cached data stays through a network error', async () => {
  expect(await readDataAfterFailures(NETWORK_ERROR)).toBe('cached stats');
});

test('data that the server has denied does not come back offline', async () => {
  const denial = new ApiError({ status: 403, code: 'access_denied' });

  expect(await readDataAfterFailures(denial, NETWORK_ERROR)).toBeUndefined();
});
