import type { ComponentProps } from 'react';

import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Toggle } from '../../../components/Toggle';

interface ToggleCardProps extends ComponentProps<typeof Toggle> {
  description: string;
}

export function ToggleCard({ description, ...toggleProps }: ToggleCardProps) {
  return (
    <ListCard>
      <ListRow
        title={toggleProps.label}
        subtitle={description}
        accessory={<Toggle {...toggleProps} />}
      />
    </ListCard>
  );
}
