import { Box, type BoxProps } from './Box';

export function Card(props: BoxProps) {
  return <Box backgroundColor="surface" borderRadius="card" padding="l" gap="m" {...props} />;
}
