import { FlashList } from '@shopify/flash-list';
import Package from 'lucide-react-native/icons/package';
import Plane from 'lucide-react-native/icons/plane';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '../../../components/Box';
import { EmptyState } from '../../../components/EmptyState';
import { FailureBanner } from '../../../components/FailureBanner';
import { SectionHeading } from '../../../components/Heading';
import { ListSkeleton } from '../../../components/Skeleton';
import { useListContentStyle } from '../../../components/useListContentStyle';
import { useRefreshControl } from '../../../components/useRefreshControl';
import { useNow } from '../../../services/useNow';
import type { Shipment } from '../shipment';
import { useDeleteShipment } from '../useDeleteShipment';
import { useShipmentListRefresh } from '../useShipmentListRefresh';
import { useShipmentPages } from '../useShipmentPages';
import { DhlAttribution } from './DhlAttribution';
import { ShipmentCard } from './ShipmentCard';

function getSection({ status }: Shipment): 'active' | 'delivered' {
  return status === 'delivered' ? 'delivered' : 'active';
}

interface ShipmentListProps {
  header: ReactNode;
  onOpen: (shipmentId: string) => void;
}

export function ShipmentList({ header, onOpen }: ShipmentListProps) {
  const { t } = useTranslation('tracking');
  const contentStyle = useListContentStyle();
  const now = useNow();
  const { shipments, query } = useShipmentPages();
  const { isLoading, error, refetch, hasNextPage, fetchNextPage } = query;
  const deleteShipment = useDeleteShipment();
  const refreshControl = useRefreshControl(useShipmentListRefresh());

  function renderShipment({ item, index }: { item: Shipment; index: number }) {
    const previous = shipments[index - 1];
    const startsSection = !previous || getSection(previous) !== getSection(item);
    return (
      <Box gap="m" paddingBottom="m">
        {startsSection && <SectionHeading title={t(`list.${getSection(item)}`)} />}
        <ShipmentCard shipment={item} now={now} onOpen={onOpen} onDelete={deleteShipment} />
      </Box>
    );
  }

  const placeholder = isLoading ? (
    <ListSkeleton />
  ) : (
    <EmptyState
      icons={[Plane, Package]}
      title={t('list.emptyTitle')}
      message={t('list.emptyMessage')}
    />
  );

  return (
    <FlashList
      data={shipments}
      keyExtractor={({ id }) => id}
      renderItem={renderShipment}
      ListHeaderComponent={
        <Box gap="m" paddingTop="xs" paddingBottom="m">
          {header}
          <FailureBanner error={error} onRetry={refetch} />
        </Box>
      }
      ListEmptyComponent={error ? null : placeholder}
      ListFooterComponent={shipments.length > 0 ? DhlAttribution : null}
      onEndReached={hasNextPage ? () => void fetchNextPage() : null}
      refreshControl={refreshControl}
      // Otherwise a shipment added at the top would appear above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={contentStyle}
    />
  );
}
