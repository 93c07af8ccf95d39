import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '../theme/theme';
import { Box } from './Box';
import { Text } from './Text';
import { Touchable } from './Touchable';

const segmentHeights = { regular: 38, compact: 30 };

export interface Segment<Value> {
  value: Value;
  label: string;
  /** The accessible name, for a label that is a symbol. */
  accessibilityLabel?: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** A compact control fits inside a TextField. */
  size?: keyof typeof segmentHeights;
}

export function SegmentedControl<Value extends string>({
  label,
  segments,
  value,
  onChange,
  size = 'regular',
}: SegmentedControlProps<Value>) {
  const height = segmentHeights[size];
  const missingSize = MIN_TOUCH_SIZE - height;
  return (
    <Box
      role="radiogroup"
      aria-label={label}
      flexDirection="row"
      flexWrap="wrap"
      borderRadius="field"
      backgroundColor="surfaceMuted"
      style={styles.track}
    >
      {segments.map((segment, index) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-checked={isSelected}
            label={segment.accessibilityLabel ?? segment.label}
            onPress={() => onChange(segment.value)}
            hitSlop={{
              top: missingSize / 2,
              bottom: missingSize / 2,
              left: index === 0 ? missingSize : 0,
              right: index === segments.length - 1 ? missingSize : 0,
            }}
            style={styles.segment}
          >
            <Box
              minHeight={height}
              minWidth={height}
              justifyContent="center"
              paddingHorizontal="s"
              borderRadius="small"
              backgroundColor={isSelected ? 'primary' : 'transparent'}
            >
              <Text
                variant="label"
                color={isSelected ? 'onPrimary' : 'textMuted'}
                textAlign="center"
              >
                {segment.label}
              </Text>
            </Box>
          </Touchable>
        );
      })}
    </Box>
  );
}

const styles = StyleSheet.create({ track: { padding: 3 }, segment: { flexGrow: 1 } });
