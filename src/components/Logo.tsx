import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../theme/theme';

/** The path of assets/icon.svg. */
const MARK_PATH =
  'M36 14a22 22 0 0 1 22 22v18.5a3.5 3.5 0 0 1 -3.5 3.5H36a22 22 0 0 1 0 -44z M36 22.5l10.5 6.1L36 34.6l-10.5 -6z M24.3 30.6l10.5 6.1v12.1l-10.5 -6z M47.7 30.6v12.2l-10.5 6V36.7z';

export function Logo() {
  const { colors } = useTheme();
  return (
    <Svg width={72} height={72} viewBox="10 10 52 52" aria-hidden>
      <Path d={MARK_PATH} fill={colors.accent} fillRule="evenodd" />
    </Svg>
  );
}
