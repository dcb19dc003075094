import { waitUntil } from '../../harness/waitUntil.js';

const IDLE_DURATION_MS = 200;
const SERVER_ERROR = { status: 500, code: 'internal_error', message: 'simulated failure' };

/** Controls the page's API requests. A route is `METHOD /path`, where `*` is one path segment. */
export function createApiRoutes(page, { apiBaseUrl }) {
  const pendingRequests = new Set();
  let lastActivityTime = 0;

  function untrackRequest(request) {
    pendingRequests.delete(request);
    lastActivityTime = Date.now();
  }

  page.on('request', (request) => {
    if (request.isNavigationRequest()) pendingRequests.clear();
    if (request.url().startsWith(apiBaseUrl)) pendingRequests.add(request);
  });
  page.on('requestfinished', untrackRequest);
  page.on('requestfailed', untrackRequest);

  /** Resolves with a function that removes the handler. */
  async function interceptRoute(apiRoute, handleRoute) {
    const [method, pathPattern] = apiRoute.split(' ');
    const pathExpression = new RegExp(`^${pathPattern.replaceAll('*', '[^/]+')}$`);
    const isMatch = (url) => url.origin === apiBaseUrl && pathExpression.test(url.pathname);
    await page.route(isMatch, (route) =>
      route.request().method() === method ? handleRoute(route) : route.fallback(),
    );
    return () => page.unroute(isMatch);
  }

  return {
    /** Holds the route's requests until the function that it resolves with is called. */
    async delayRoute(apiRoute) {
      let releaseRequests;
      const release = new Promise((resolve) => {
        releaseRequests = resolve;
      });
      await interceptRoute(apiRoute, async (route) => {
        untrackRequest(route.request());
        await release;
        pendingRequests.add(route.request());
        await route.fallback();
      });
      return releaseRequests;
    },

    /** `error` overrides the `status`, and the body's `code`, `message` and `fieldErrors`. */
    failRoute(apiRoute, error) {
      const { status, ...json } = { ...SERVER_ERROR, ...error };
      return interceptRoute(apiRoute, (route) => route.fulfill({ status, json }));
    },

    abortRoute: (apiRoute) => interceptRoute(apiRoute, (route) => route.abort('connectionrefused')),

    /** Resolves once no request has been in flight for a moment. Delayed requests do not count. */
    async waitForIdle() {
      lastActivityTime = Date.now();
      const isIdle = () =>
        pendingRequests.size === 0 && Date.now() - lastActivityTime >= IDLE_DURATION_MS;
      await waitUntil(isIdle, { description: 'the API requests to finish' });
    },
  };
}
