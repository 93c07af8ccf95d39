import { Box } from './Box';
import { Button } from './Button';
import { Illustration, type IllustrationProps } from './Illustration';
import { Text } from './Text';
import type { LabeledAction } from './useExclusiveAction';

interface EmptyStateProps extends IllustrationProps {
  title: string;
  message: string;
  action?: LabeledAction;
}

export function EmptyState({ title, message, action, ...illustrationProps }: EmptyStateProps) {
  return (
    <Box
      flexGrow={1}
      alignItems="center"
      justifyContent="center"
      gap="xl"
      paddingVertical="xl"
      paddingHorizontal="s"
    >
      <Illustration {...illustrationProps} />
      <Box gap="s" alignSelf="stretch">
        <Text variant="amount" role="heading" textAlign="center">
          {title}
        </Text>
        <Text color="textMuted" textAlign="center">
          {message}
        </Text>
      </Box>
      {action && <Button {...action} />}
    </Box>
  );
}
