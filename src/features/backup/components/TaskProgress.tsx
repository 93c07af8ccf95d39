import { useTranslation } from 'react-i18next';

import { Box } from '../../../components/Box';
import { NumericText } from '../../../components/NumericText';
import { SplitRow } from '../../../components/SplitRow';
import { Text } from '../../../components/Text';
import { formatPercent } from '../../../lib/money';
import type { TaskName } from '../useTaskRunner';

export function TaskProgress({ name, progress }: { name: TaskName; progress: number }) {
  const { t } = useTranslation('backup');
  const label = t(`tasks.${name}.running`);
  const percent = Math.floor(progress * 100);
  return (
    <Box
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      gap="s"
      paddingBottom="s"
    >
      <SplitRow>
        <Text variant="bodyStrong">{label}</Text>
        <NumericText color="textMuted">{formatPercent(String(percent), 0)}</NumericText>
      </SplitRow>
      <Box height={8} borderRadius="pill" backgroundColor="border" overflow="hidden">
        <Box height="100%" width={`${percent}%`} borderRadius="pill" backgroundColor="primary" />
      </Box>
    </Box>
  );
}
