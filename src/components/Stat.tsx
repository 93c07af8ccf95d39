import { memo } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '../theme/theme';
import { FittedAmount } from './FittedAmount';
import { NumericText } from './NumericText';
import { Text } from './Text';

export interface StatProps {
  label: string;
  value: string;
  isOnHero?: boolean;
  valueColor?: ColorName;
  valueVariant?: 'bodyStrong' | 'amount';
  textAlign?: 'left' | 'right';
  /** Sizes a value that follows typing. The value shrinks to fit, so nothing beside it moves. */
  columnStyle?: StyleProp<ViewStyle>;
}

const Label = memo(Text);

/** A value under its label. A screen reader reads the two as one: "label: value". */
export function Stat({
  label,
  value,
  isOnHero = false,
  valueColor = isOnHero ? 'onHero' : 'text',
  valueVariant = 'bodyStrong',
  textAlign,
  columnStyle,
}: StatProps) {
  const Value = columnStyle ? FittedAmount : NumericText;
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={columnStyle ?? styles.contentSized}
    >
      <Label variant="caption" color={isOnHero ? 'onHeroMuted' : 'textMuted'} textAlign={textAlign}>
        {label}
      </Label>
      <Value variant={valueVariant} color={valueColor} textAlign={textAlign}>
        {value}
      </Value>
    </View>
  );
}

const styles = StyleSheet.create({ contentSized: { flexShrink: 1 } });
