import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Box } from '../../components/Box';
import { MAX_BAR_FONT_SCALE } from '../../components/fontScale';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { tabs } from './pages';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();

  function selectTab(index: number, name: string): void {
    // A tab's stack listens to this event to return to its first page.
    navigation.emit({
      type: 'tabPress',
      target: state.routes[index]?.key,
      canPreventDefault: true,
    });
    if (index !== state.index) navigation.navigate(name);
  }

  return (
    <Box
      role="tablist"
      flexDirection="row"
      paddingHorizontal="xs"
      borderTopWidth={1}
      borderColor="border"
      backgroundColor="surface"
      style={{ paddingBottom: insets.bottom }}
    >
      {tabs.map(({ name, labelKey, icon }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textMuted';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            label={t(`tabs.${labelKey}`)}
            onPress={() => selectTab(index, name)}
            style={styles.tab}
          >
            <Box
              width={54}
              height={30}
              alignItems="center"
              justifyContent="center"
              borderRadius="pill"
              backgroundColor={isSelected ? 'primaryMuted' : 'surface'}
            >
              <Icon icon={icon} color={color} size={21} />
            </Box>
            <Text variant="tab" color={color} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {t(`tabs.${labelKey}`)}
            </Text>
          </Touchable>
        );
      })}
    </Box>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 8, paddingBottom: 6 },
});
