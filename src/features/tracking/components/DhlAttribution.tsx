import { Text } from '../../../components/Text';

/** DHL's terms prescribe these words, so they are not translated. */
const ATTRIBUTION = 'Delivered by Deutsche Post DHL Group';

export function DhlAttribution() {
  return (
    <Text variant="caption" textAlign="center" accessibilityLanguage="en">
      {ATTRIBUTION}
    </Text>
  );
}
