import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** The accessible name, or null for a control that all its own text names. */
  label: string | null;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a name, and a pressed and a disabled look. */
export function Touchable({ label, style, disabled, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      aria-label={label ?? undefined}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 }, disabled: { opacity: 0.45 } });
