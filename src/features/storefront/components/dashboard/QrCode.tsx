import { useMemo } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';

import { lightColors } from '../../../../theme/colors';

const SIZE = 264;
/** The blank margin that the QR standard requires, in modules. */
const QUIET_ZONE = 4;

function buildPath(modules: boolean[][]): string {
  return modules
    .flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')))
    .join('');
}

/** Dark on light in both themes, since many scanners cannot read an inverted code. */
export function QrCode({ text }: { text: string }) {
  const { size, data } = useMemo(() => encode(text, { ecc: 'M', border: QUIET_ZONE }), [text]);
  return (
    <Svg width={SIZE} height={SIZE} viewBox={`0 0 ${size} ${size}`}>
      <Rect width={size} height={size} rx={QUIET_ZONE / 2} fill={lightColors.surface} />
      <Path d={buildPath(data)} fill={lightColors.text} />
    </Svg>
  );
}
