/** Every file in `src/app`. A route's module is evaluated when the route first opens. */
export const routeContext = require.context('../app', true, /\.tsx$/);

/** A phone has every route in its bundle already. */
export async function preloadRoutes(): Promise<void> {}
