import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, type ReactNode } from 'react';

import { Box } from './Box';
import { MAX_BAR_FONT_SCALE, MaxFontScaleContext } from './fontScale';

interface StackHeaderProps {
  title: string;
  /** Rendered by the navigator, outside the page's own context providers. */
  actions?: ReactNode;
}

/** Sets the title and the actions of the native header above the page that renders it. */
export function StackHeader({ title, actions }: StackHeaderProps) {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    const renderActions = () => (
      <Box flexDirection="row" alignItems="center" paddingHorizontal="s">
        <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>{actions}</MaxFontScaleContext>
      </Box>
    );
    navigation.setOptions({ title, headerRight: actions ? renderActions : undefined });
  }, [navigation, title, actions]);
  // A page can replace its content, as when its subject is deleted, and the actions go with it.
  useLayoutEffect(
    () => () => navigation.setOptions({ title: '', headerRight: undefined }),
    [navigation],
  );
  return null;
}
