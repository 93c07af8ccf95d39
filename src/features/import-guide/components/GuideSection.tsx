import type { ReactNode } from 'react';

import { Box } from '../../../components/Box';
import { CardHeading } from '../../../components/Heading';
import { Text } from '../../../components/Text';

interface GuideSectionProps {
  title: string;
  body: string;
  accessory?: ReactNode;
}

/** A titled paragraph, as a row of a ListCard. It is focusable so that a keyboard can scroll to it. */
export function GuideSection({ title, body, accessory }: GuideSectionProps) {
  return (
    <Box tabIndex={0} gap="xs" paddingVertical="l">
      <CardHeading title={title} accessory={accessory} />
      <Text color="textMuted">{body}</Text>
    </Box>
  );
}
