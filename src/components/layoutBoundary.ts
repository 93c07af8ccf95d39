import { StyleSheet } from 'react-native';

/**
 * Fills a parent that has its own size. The element's text is then never measured, and a change of
 * that text moves nothing else.
 */
export const { layoutBoundary } = StyleSheet.create({
  layoutBoundary: {
    position: 'absolute',
    top: 0,
    left: 0,
    overflow: 'hidden',
    // Equal bounds set the size. With a minimum alone, Yoga keeps a stale size after a resize.
    minWidth: '100%',
    maxWidth: '100%',
    minHeight: '100%',
    maxHeight: '100%',
    // The bounds override these. CSS engines lay out an element alone only if it has such lengths.
    width: 0,
    height: 0,
  },
});
