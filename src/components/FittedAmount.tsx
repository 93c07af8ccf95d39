import { createContext, memo, use, useState } from 'react';
import { View } from 'react-native';

import { estimateTextWidth } from '../theme/estimateTextWidth';
import { useTheme, type ColorName } from '../theme/theme';
import { useFontScale } from './fontScale';
import { layoutBoundary } from './layoutBoundary';
import { NumericText } from './NumericText';

/** Allows for platforms that round the font size or each glyph's width to whole pixels. */
const WIDTH_TOLERANCE = 1.06;

interface FittedAmountProps {
  children: string;
  variant: 'display' | 'amount' | 'bodyStrong' | 'label';
  color?: ColorName;
  textAlign?: 'left' | 'right';
}

/** Carries the text past the memoized AmountLine, which a keystroke then does not render. */
const AmountContext = createContext('');

function AmountText() {
  return use(AmountContext);
}

interface AmountLineProps extends Omit<FittedAmountProps, 'children'> {
  height: number;
  scale: number;
  onWidthChange: (width: number) => void;
}

const AmountLine = memo(function AmountLine({
  height,
  scale,
  onWidthChange,
  ...textProps
}: AmountLineProps) {
  const { fontSize, letterSpacing } = useTheme().textVariants[textProps.variant];
  return (
    <View style={{ height }} onLayout={(event) => onWidthChange(event.nativeEvent.layout.width)}>
      <NumericText
        {...textProps}
        numberOfLines={1}
        fontSize={fontSize * scale}
        letterSpacing={letterSpacing * scale}
        style={layoutBoundary}
      >
        <AmountText />
      </NumericText>
    </View>
  );
});

/** An amount that shrinks to fit on one line. Its parent must set its width, as a column does. */
export function FittedAmount({ children, variant, color = 'text', textAlign }: FittedAmountProps) {
  const { fontSize, lineHeight } = useTheme().textVariants[variant];
  const fontScale = useFontScale(variant);
  const [availableWidth, setAvailableWidth] = useState(0);
  const fullWidth = estimateTextWidth(children, fontSize * fontScale) * WIDTH_TOLERANCE;

  return (
    <AmountContext value={children}>
      <AmountLine
        variant={variant}
        color={color}
        textAlign={textAlign}
        height={lineHeight * fontScale}
        scale={availableWidth > 0 ? Math.min(1, availableWidth / fullWidth) : 1}
        onWidthChange={setAvailableWidth}
      />
    </AmountContext>
  );
}
