import { Box } from '../../../../components/Box';
import { Stat } from '../../../../components/Stat';
import { Text } from '../../../../components/Text';

interface SheetResultProps {
  label: string;
  /** Absent while there is no result, in which case `message` says why. */
  value?: string;
  message?: string;
}

/** A figure that a sheet calculates from its fields. */
export function SheetResult({ label, value = '—', message }: SheetResultProps) {
  return (
    <Box gap="xs" padding="l" borderRadius="field" backgroundColor="background">
      <Stat label={label} value={value} valueVariant="amount" valueColor="primary" />
      {message !== undefined && <Text variant="caption">{message}</Text>}
    </Box>
  );
}
