type Props = Record<string, unknown>;

/** The part of React's internal node that leads to a component's props. */
interface Fiber {
  type: unknown;
  memoizedProps: Props | null;
  return: Fiber | null;
}

/**
 * Merges the props of `element` and of the components that render it, since
 * react-native-web drops the props that only a phone uses. Inner props win.
 */
export function getComponentProps(element: Element): Props {
  const [, elementFiber] = (Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber$'),
  ) ?? []) as [string?, Fiber?];
  let props = { ...elementFiber?.memoizedProps };
  let fiber = elementFiber?.return;
  while (fiber && typeof fiber.type !== 'string') {
    props = { ...fiber.memoizedProps, ...props };
    fiber = fiber.return;
  }
  return props;
}
