import type { ComponentType } from 'react';
import type { RouteObject } from 'react-router';

/** Uses the function form of `lazy`: with the object form, a failed import reaches no error boundary. */
export function createLazyRoutes(
  pageLoaderByPath: Record<string, () => Promise<ComponentType>>,
): RouteObject[] {
  return Object.entries(pageLoaderByPath).map(([path, loadPage]) => ({
    path,
    lazy: async () => ({ Component: await loadPage() }),
  }));
}
