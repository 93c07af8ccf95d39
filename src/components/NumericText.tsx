import { StyleSheet } from 'react-native';

import { Text, type TextProps } from './Text';

/** Text with tabular numerals, so that amounts align and keep their width while they change. */
export function NumericText(props: Omit<TextProps, 'style'>) {
  return <Text {...props} style={styles.tabular} />;
}

const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });
