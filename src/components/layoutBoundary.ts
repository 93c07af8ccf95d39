import { StyleSheet } from 'react-native';

/**
 * Fills a parent whose size does not depend on it. Because the element is out of the flow, clipped
 * and of a definite size, a change of its content is laid out without its ancestors.
 */
export const { layoutBoundary } = StyleSheet.create({
  layoutBoundary: {
    position: 'absolute',
    top: 0,
    left: 0,
    // A percentage is not a definite size, so it is the minimum of one.
    width: 0,
    minWidth: '100%',
    height: 0,
    minHeight: '100%',
    overflow: 'hidden',
  },
});
