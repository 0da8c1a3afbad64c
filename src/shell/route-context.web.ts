import { type ComponentType, lazy } from 'react';

type RouteModule = { default: ComponentType };

// The root layout and Home are in the entry bundle, and every other route is a chunk. The router's
// own `asyncRoutes` option has no effect on a single-page export.
const entryRoutes = require.context('../app', false, /^\.\/(_layout|index)\.tsx$/);
const chunkRoutes = require.context('../app', true, /\.tsx$/, 'lazy');

const loadedRoutes = new Map(entryRoutes.keys().map((key) => [key, entryRoutes<RouteModule>(key)]));

async function loadRoute(key: string): Promise<RouteModule> {
  const route = loadedRoutes.get(key) ?? (await chunkRoutes<Promise<RouteModule>>(key));
  loadedRoutes.set(key, route);
  return route;
}

function getRoute(key: string): RouteModule {
  return loadedRoutes.get(key) ?? { default: lazy(() => loadRoute(key)) };
}

export const routeContext = Object.assign(getRoute, {
  keys: () => chunkRoutes.keys(),
  resolve: (key: string) => key,
  id: 'routes',
}) as ReturnType<typeof require.context>;

/** Downloads the remaining chunks, so that each screen opens at once and without a connection. */
export async function preloadRoutes(): Promise<void> {
  for (const key of chunkRoutes.keys()) {
    await loadRoute(key);
  }
}
