import { useState } from 'react';

import type { IconComponent } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { OptionSheet, type Option } from '../../../components/OptionSheet';

interface ChoiceRowProps<Value> {
  icon: IconComponent;
  title: string;
  description?: string;
  /** The text that the row shows for value. */
  valueLabel: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChoiceRow<Value extends string>({
  icon,
  valueLabel,
  ...sheetProps
}: ChoiceRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        title={sheetProps.title}
        value={valueLabel}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet {...sheetProps} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
