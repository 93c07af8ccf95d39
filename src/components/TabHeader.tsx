import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Box } from './Box';
import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  actions?: ReactNode;
}

/** The large title of a tab's first page. */
export function TabHeader({ title, actions }: TabHeaderProps) {
  const { top } = useSafeAreaInsets();
  return (
    <Box
      flexDirection="row"
      alignItems="center"
      minHeight={52}
      paddingLeft="l"
      paddingRight="xs"
      style={{ marginTop: top }}
    >
      <Box flex={1}>
        <Text variant="title" role="heading">
          {title}
        </Text>
      </Box>
      {actions}
    </Box>
  );
}
