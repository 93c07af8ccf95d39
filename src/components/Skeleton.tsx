import { useTranslation } from 'react-i18next';

import { Box, type BoxProps } from './Box';
import { ListCard } from './ListCard';

/** A placeholder for one line or block that is loading. */
export function Skeleton(props: BoxProps) {
  return <Box height={12} borderRadius="small" backgroundColor="surfaceMuted" {...props} />;
}

export function ListSkeleton({ rowCount = 3 }: { rowCount?: number }) {
  const { t } = useTranslation();
  return (
    <Box accessible role="progressbar" aria-label={t('loading')}>
      <ListCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <Box key={index} flexDirection="row" alignItems="center" gap="m" paddingVertical="l">
            <Box flex={1} gap="s">
              <Skeleton width="70%" height={14} />
              <Skeleton width="45%" />
            </Box>
            <Skeleton width={64} height={14} />
          </Box>
        ))}
      </ListCard>
    </Box>
  );
}
