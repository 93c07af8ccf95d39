import { Box, type BoxProps } from './Box';

/** Holds the main result of a screen. Its text takes the colors onHero and onHeroMuted. */
export function HeroCard(props: BoxProps) {
  return <Box backgroundColor="hero" borderRadius="hero" padding="hero" gap="m" {...props} />;
}
