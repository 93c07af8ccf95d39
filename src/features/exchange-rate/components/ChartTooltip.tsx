import { Box } from '../../../components/Box';
import { NumericText } from '../../../components/NumericText';

interface ChartTooltipProps {
  text: string;
  /** From 0 at the left edge to 1 at the right edge. */
  position: number;
}

export function ChartTooltip({ text, position }: ChartTooltipProps) {
  return (
    <Box flexDirection="row">
      <Box flexGrow={position} />
      <Box
        flexShrink={1}
        paddingHorizontal="s"
        paddingVertical="xs"
        borderRadius="small"
        backgroundColor="primaryMuted"
      >
        <NumericText variant="label" color="primary">
          {text}
        </NumericText>
      </Box>
      <Box flexGrow={1 - position} />
    </Box>
  );
}
