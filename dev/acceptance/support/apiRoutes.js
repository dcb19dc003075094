import { sendNodeRequest } from '../../../mobile/tests/fakes/nodeTransports';

/** A route is a method and a path in which `*` matches one segment. */
function matchesRoute(route, { method, url, baseURL }) {
  const pattern = new RegExp(`^${route.replaceAll('*', '[^/]+')}$`);
  return pattern.test(`${method.toUpperCase()} ${new URL(url, baseURL).pathname}`);
}

/** Records a device's requests and injects faults. Each fault returns the function that ends it. */
export function createApiRoutes() {
  const requests = [];
  const faults = new Set();

  function addFault(fault) {
    faults.add(fault);
    return () => faults.delete(fault);
  }

  /** `adapter` is an axios adapter that answers in place of the server. */
  function interceptRoute(route, adapter) {
    return addFault({ isMatch: (config) => matchesRoute(route, config), adapter });
  }

  function interceptAllRequests(adapter) {
    return addFault({ isMatch: () => true, adapter });
  }

  return {
    sendRequest(config) {
      requests.push(config);
      const fault = [...faults].find(({ isMatch }) => isMatch(config));
      return fault ? fault.adapter(config) : sendNodeRequest(config);
    },
    listRequests: (route) => requests.filter((config) => matchesRoute(route, config)),
    interceptRoute,
    interceptAllRequests,
    failRoute: (route, { status, code }) =>
      interceptRoute(route, async (config) => ({
        status,
        data: JSON.stringify({ code, message: 'injected failure' }),
        config,
      })),
    stallAllRequests: () => interceptAllRequests(() => new Promise(() => {})),
  };
}
