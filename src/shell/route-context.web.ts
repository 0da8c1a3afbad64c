type RouteContext = ReturnType<typeof require.context>;

// In an export, the root layout and Home are in the entry bundle, and every other route is a chunk.
// The router reads the root layout's `anchor` setting only from a module that is already loaded.
const entryRoutes = require.context('../app', false, /^\.\/(_layout|index)\.tsx$/);
const lazyRoutes = require.context(
  '../app',
  true,
  /\.tsx$/,
  process.env.EXPO_ROUTER_IMPORT_MODE as 'sync' | 'lazy',
);

const loadedRoutes = new Map<string, unknown>(
  entryRoutes.keys().map((key) => [key, entryRoutes(key)]),
);

export const routeContext = Object.assign(
  (key: string) => loadedRoutes.get(key) ?? lazyRoutes(key),
  {
    keys: () => lazyRoutes.keys(),
    resolve: (key: string) => key,
    id: 'routes',
  },
) as RouteContext;

/** Downloads the remaining chunks, so that each screen opens at once and without a connection. */
export async function preloadRoutes(): Promise<void> {
  for (const key of lazyRoutes.keys()) {
    loadedRoutes.set(key, await routeContext(key));
  }
}
