import { useState, type ReactNode } from 'react';

import { Box } from './Box';
import { Icon, type IconComponent } from './Icon';
import { ThemedTextInput, type ThemedTextInputProps } from './ThemedTextInput';

interface InputBarProps extends Omit<ThemedTextInputProps, 'style' | 'onBlur'> {
  /** The placeholder and the accessible name. */
  label: string;
  icon?: IconComponent;
  accessory?: ReactNode;
  hasError?: boolean;
}

const inputStyle = { minHeight: 48, fontSize: 15 };

/** A one-line input that stands alone at the top of a list. */
export function InputBar({
  label,
  icon,
  accessory,
  hasError = false,
  onFocus,
  ...inputProps
}: InputBarProps) {
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? 'primary' : 'border';
  return (
    <Box
      flexDirection="row"
      alignItems="center"
      gap="s"
      paddingLeft="m"
      paddingRight={accessory ? 'xxs' : 'm'}
      borderWidth={1}
      borderRadius="field"
      borderColor={hasError ? 'negative' : validBorderColor}
      backgroundColor="surface"
    >
      {icon && <Icon icon={icon} color="textMuted" size={18} />}
      <ThemedTextInput
        aria-label={label}
        placeholder={label}
        autoCorrect={false}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={() => setIsFocused(false)}
        style={inputStyle}
        {...inputProps}
      />
      {accessory}
    </Box>
  );
}
