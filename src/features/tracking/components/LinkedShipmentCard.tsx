import Package from 'lucide-react-native/icons/package';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Divider } from '../../../components/Divider';
import { FailureBanner } from '../../../components/FailureBanner';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { PagedList } from '../../../components/PagedList';
import { Sheet } from '../../../components/Sheet';
import { useFailureToast } from '../../../components/useFailureToast';
import { useGetLinkedShipmentQuery, useSaveQuoteLinkMutation } from '../trackingApi';
import { useShipmentPages } from '../useShipmentPages';
import { LinkCard } from './LinkCard';
import { ShipmentRow } from './ShipmentRow';
import { TrackingForm } from './TrackingForm';

function ShipmentPicker({ onSelect }: { onSelect: (shipmentId: string) => void }) {
  const { shipments, query } = useShipmentPages();
  return (
    <>
      <TrackingForm onTracked={onSelect} />
      <PagedList
        query={query}
        items={shipments}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ShipmentRow shipment={item} onPress={onSelect} />}
        ItemSeparatorComponent={Divider}
        emptyState={null}
      />
    </>
  );
}

interface LinkedShipmentCardProps {
  quoteId: string;
  onOpenShipment: (shipmentId: string) => void;
}

/** The quote's side of the link. It offers the saved shipments and a field for a new number. */
export function LinkedShipmentCard({ quoteId, onOpenShipment }: LinkedShipmentCardProps) {
  const { t } = useTranslation('tracking');
  const showFailure = useFailureToast();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { currentData: shipment, isSuccess, error, refetch } = useGetLinkedShipmentQuery(quoteId);
  const [saveLink] = useSaveQuoteLinkMutation();

  function linkShipment(shipmentId: string): void {
    setIsPickerOpen(false);
    saveLink({ shipmentId, quoteId }).unwrap().catch(showFailure);
  }

  return (
    <>
      <FailureBanner error={error} onRetry={refetch} />
      {shipment && (
        <LinkCard title={t('link.shipment')} shipmentId={shipment.id}>
          <ShipmentRow shipment={shipment} onPress={onOpenShipment} />
        </LinkCard>
      )}
      {isSuccess && !shipment && (
        <ListCard>
          <ListRow
            icon={Package}
            title={t('link.addShipment')}
            subtitle={t('link.addShipmentHint')}
            onPress={() => setIsPickerOpen(true)}
          />
        </ListCard>
      )}
      <Sheet
        layout="list"
        isOpen={isPickerOpen}
        title={t('link.addShipment')}
        onClose={() => setIsPickerOpen(false)}
      >
        <ShipmentPicker onSelect={linkShipment} />
      </Sheet>
    </>
  );
}
