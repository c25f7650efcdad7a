import { lazy, Suspense, type ComponentType } from 'react';

/** Defers `loadView`, and so the view's library, until the first render. */
export function createLazyView<Props extends object>(
  loadView: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  const LoadedView = lazy(async () => ({ default: await loadView() }));

  return function LazyView(props: Props) {
    return (
      <Suspense>
        <LoadedView {...props} />
      </Suspense>
    );
  };
}
