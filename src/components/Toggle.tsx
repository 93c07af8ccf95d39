import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { useTheme } from '../theme/theme';
import { Touchable } from './Touchable';

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

export function Toggle({ label, isOn, onChange, isDisabled }: ToggleProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      label={label}
      onPress={() => onChange(!isOn)}
      disabled={isDisabled}
      hitSlop={8}
      style={[styles.track, { backgroundColor: isOn ? colors.primary : colors.controlTrack }]}
    >
      <Animated.View
        style={[
          styles.thumb,
          {
            backgroundColor: isOn ? colors.onPrimary : colors.onHero,
            transform: [{ translateX: isOn ? 20 : 0 }],
            transitionProperty: 'transform',
            transitionDuration: 150,
          },
        ]}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, height: 30, borderRadius: 15, padding: 3 },
  thumb: { width: 24, height: 24, borderRadius: 12 },
});
