import { Box } from './Box';
import { OptionRow } from './OptionRow';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionSheetProps<Value> extends Pick<SheetProps, 'isOpen' | 'title' | 'onClose'> {
  description?: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Offers a few options, and closes when one is chosen. */
export function OptionSheet<Value extends string>({
  description,
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>) {
  return (
    <Sheet {...sheetProps}>
      {description !== undefined && <Text color="textMuted">{description}</Text>}
      <Box role="radiogroup" aria-label={sheetProps.title} gap="s">
        {options.map((option) => (
          <OptionRow
            key={option.value}
            label={option.label}
            description={option.description}
            isSelected={option.value === value}
            onPress={() => {
              onChange(option.value);
              sheetProps.onClose();
            }}
          />
        ))}
      </Box>
    </Sheet>
  );
}
