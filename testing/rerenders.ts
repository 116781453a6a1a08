/** Tells what React re-rendered in the app under test, from the elements that got new props. */
import { screen } from '@testing-library/react-native';

/** The outermost elements that `action` had rendered again, each the child of what re-rendered. */
export async function rerenderedDuring(action) {
  const before = new Map(screen.UNSAFE_root.findAll(() => true).map((node) => [node, node.props]));
  await action();
  return screen.UNSAFE_root.findAll((node) => before.get(node) !== node.props, { deep: false });
}

/** The names of the components that re-render during `action`, sorted. */
export async function componentsRenderedDuring(action) {
  const names = (await rerenderedDuring(action)).map(({ parent }) => parent.type.name);
  return [...new Set(names)].sort();
}
