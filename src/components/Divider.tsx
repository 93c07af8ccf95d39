import { Box } from './Box';

export function Divider() {
  return <Box height={1} backgroundColor="border" />;
}
