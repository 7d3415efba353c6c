import { StyleSheet } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';

/** Returns the direction that `element` inherits from its closest ancestor that sets one. */
export function getLayoutDirection(element: ReactTestInstance | null): string | undefined {
  if (!element) {
    return undefined;
  }
  return StyleSheet.flatten(element.props.style)?.direction ?? getLayoutDirection(element.parent);
}
