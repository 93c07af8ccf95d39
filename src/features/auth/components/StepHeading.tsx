import { Box } from '../../../components/Box';
import type { IconComponent } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { Text } from '../../../components/Text';

interface StepHeadingProps {
  icon: IconComponent;
  title: string;
  message: string;
}

export function StepHeading({ icon, title, message }: StepHeadingProps) {
  return (
    <Box gap="s">
      <IconTile icon={icon} />
      <Text variant="title" role="heading" marginTop="s">
        {title}
      </Text>
      <Text color="textMuted">{message}</Text>
    </Box>
  );
}
