import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useIsLargeText } from '../../../components/fontScale';
import { SplitRow } from '../../../components/SplitRow';
import { Text } from '../../../components/Text';
import { TextButton } from '../../../components/TextButton';
import { useDateFormat } from '../../../i18n/useDateFormat';
import { useTheme } from '../../../theme/theme';

interface RefreshStatusProps {
  lastCheckedAt: string;
  now: Date;
  isRefreshing: boolean;
  onRefresh: (() => Promise<void>) | undefined;
}

/** Shows the age of lastCheckedAt. Its button is the accessible equivalent of pull-to-refresh. */
export function RefreshStatus({ lastCheckedAt, now, isRefreshing, onRefresh }: RefreshStatusProps) {
  const { t } = useTranslation(['tracking', 'common']);
  const { colors } = useTheme();
  const { formatAge } = useDateFormat();
  // Beside the button, large text would break in the middle of a word.
  const isLargeText = useIsLargeText();
  return (
    <SplitRow minHeight={24}>
      <Text variant="caption" flex={1} minWidth={isLargeText ? '100%' : undefined}>
        {t('refresh.lastChecked', { age: formatAge(lastCheckedAt, now) })}
      </Text>
      {isRefreshing ? (
        <ActivityIndicator aria-label={t('common:loading')} color={colors.primary} />
      ) : (
        onRefresh && <TextButton icon={RefreshCw} label={t('refresh.action')} onPress={onRefresh} />
      )}
    </SplitRow>
  );
}
