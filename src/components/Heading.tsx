import type { ReactNode } from 'react';

import { Box } from './Box';
import { SplitRow } from './SplitRow';
import { Text } from './Text';

interface HeadingProps {
  title: string;
  accessory?: ReactNode;
  /** For a title that the user typed. */
  numberOfLines?: number;
}

/** The title of a card. */
export function CardHeading({ title, accessory, numberOfLines }: HeadingProps) {
  return (
    <SplitRow>
      <Text variant="heading" role="heading" flexShrink={1} numberOfLines={numberOfLines}>
        {title}
      </Text>
      {accessory}
    </SplitRow>
  );
}

/** The title above a group of cards. */
export function SectionHeading(props: HeadingProps) {
  return (
    <Box paddingHorizontal="xs" paddingTop="xs">
      <CardHeading {...props} />
    </Box>
  );
}
