import { Box, type BoxProps } from './Box';

/** Sets its children at opposite ends of a line, and wraps them when they do not fit. */
export function SplitRow(props: BoxProps) {
  return (
    <Box
      flexDirection="row"
      flexWrap="wrap"
      alignItems="center"
      justifyContent="space-between"
      columnGap="m"
      rowGap="xs"
      {...props}
    />
  );
}
