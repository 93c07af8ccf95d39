import { StyleSheet } from 'react-native';

import { Text, type TextProps } from './Text';

/** Text with tabular numerals, so that amounts align and keep their width while they change. */
export function NumericText({ style, ...props }: TextProps) {
  return <Text {...props} style={style ? [styles.tabular, style] : styles.tabular} />;
}

const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });
