import { useState } from 'react';
import { View } from 'react-native';

import { useTheme, type ColorName } from '../theme/theme';
import { useFontScale } from './fontScale';
import { NumericText } from './NumericText';

/** An upper bound of the mean character width in an amount set in Inter Bold, in em. */
const CHARACTER_WIDTH_EM = 0.58;

interface FittedAmountProps {
  children: string;
  variant: 'display' | 'title' | 'amount' | 'heading' | 'bodyStrong';
  color?: ColorName;
  textAlign?: 'left' | 'right';
}

/** An amount that shrinks to fit on one line. Its parent must set its width, as a column does. */
export function FittedAmount({ children, variant, color = 'text', textAlign }: FittedAmountProps) {
  const { fontSize, letterSpacing } = useTheme().textVariants[variant];
  const fontScale = useFontScale(variant);
  const [availableWidth, setAvailableWidth] = useState(0);
  const fullWidth = children.length * CHARACTER_WIDTH_EM * fontSize * fontScale;
  const scale = availableWidth > 0 ? Math.min(1, availableWidth / fullWidth) : 1;

  return (
    <View onLayout={(event) => setAvailableWidth(event.nativeEvent.layout.width)}>
      <NumericText
        variant={variant}
        color={color}
        textAlign={textAlign}
        fontSize={fontSize * scale}
        letterSpacing={letterSpacing * scale}
      >
        {children}
      </NumericText>
    </View>
  );
}
