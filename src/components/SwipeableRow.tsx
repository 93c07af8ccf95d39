import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useRef, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { useTheme } from '../theme/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useExclusiveAction, type Action } from './useExclusiveAction';

function DeleteAction({
  progress,
  onPress,
}: {
  progress: SharedValue<number>;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // A closed row would show the action's color at its rounded corners.
  const visibilityStyle = useAnimatedStyle(
    () => ({ opacity: progress.value > 0 ? 1 : 0 }),
    [progress],
  );
  return (
    <Animated.View aria-hidden style={visibilityStyle}>
      <Touchable
        label={t('delete')}
        tabIndex={-1}
        onPress={onPress}
        style={[styles.action, { backgroundColor: colors.negative }]}
      >
        <Icon icon={Trash} color="onNegative" />
        <Text variant="label" color="onNegative">
          {t('delete')}
        </Text>
      </Touchable>
    </Animated.View>
  );
}

type SwipeableRef = RefObject<SwipeableMethods | null>;

let lastOpenedRef: SwipeableRef | undefined;

/** Keeps one row open at a time, as the system's lists do. */
function closeOtherRow(openingRef: SwipeableRef): void {
  if (lastOpenedRef !== openingRef) lastOpenedRef?.current?.close();
  lastOpenedRef = openingRef;
}

interface SwipeableRowProps {
  /** The row closes when a list recycles it for another item. */
  itemId: string;
  label: string;
  onPress: () => void;
  onDelete: Action;
  children: ReactNode;
  /** The corner radii. */
  style?: StyleProp<ViewStyle>;
}

/** A pressable row that a swipe to the left, or its accessibility action, deletes. */
export function SwipeableRow({
  itemId,
  label,
  onPress,
  onDelete,
  children,
  style,
}: SwipeableRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isSwipedRef = useRef(false);
  const { runAction: deleteItem } = useExclusiveAction(onDelete);

  useEffect(() => {
    if (isSwipedRef.current) swipeableRef.current?.reset();
    isSwipedRef.current = false;
  }, [itemId]);

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      containerStyle={style}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
      onSwipeableOpenStartDrag={() => {
        isSwipedRef.current = true;
        closeOtherRow(swipeableRef);
      }}
      onSwipeableClose={() => (isSwipedRef.current = false)}
      renderRightActions={(progress) => <DeleteAction progress={progress} onPress={deleteItem} />}
    >
      <Touchable
        label={label}
        onPress={() => {
          if (!isSwipedRef.current) onPress();
        }}
        accessibilityActions={[{ name: 'delete', label: t('delete') }]}
        onAccessibilityAction={({ nativeEvent }) => {
          if (nativeEvent.actionName === 'delete') deleteItem();
        }}
      >
        {children}
      </Touchable>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: {
    flex: 1,
    minWidth: 88,
    gap: 2,
    paddingHorizontal: 8,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
