import type { ColorName } from '../theme/theme';
import { Box } from './Box';
import { NumericText } from './NumericText';
import { Text } from './Text';

interface StatProps {
  label: string;
  value: string;
  isOnHero?: boolean;
  valueColor?: ColorName;
  valueVariant?: 'bodyStrong' | 'amount';
  textAlign?: 'left' | 'right';
}

/** A value under its label. A screen reader reads the two as one: "label: value". */
export function Stat({
  label,
  value,
  isOnHero = false,
  valueColor = isOnHero ? 'onHero' : 'text',
  valueVariant = 'bodyStrong',
  textAlign,
}: StatProps) {
  return (
    <Box accessible role="group" aria-label={`${label}: ${value}`} flexShrink={1}>
      <Text variant="caption" color={isOnHero ? 'onHeroMuted' : 'textMuted'} textAlign={textAlign}>
        {label}
      </Text>
      <NumericText variant={valueVariant} color={valueColor} textAlign={textAlign}>
        {value}
      </NumericText>
    </Box>
  );
}
