import { useEffect } from 'react';

import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { Screen } from '../../../components/Screen';
import { useNow } from '../../../services/useNow';
import type { ShipmentWithEvents } from '../shipment';
import { useMarkShipmentSeenMutation } from '../trackingApi';
import { useIsVisible } from '../useIsVisible';
import { useShipmentRefresh } from '../useShipmentRefresh';
import { DhlAttribution } from './DhlAttribution';
import { LinkedQuoteCard } from './LinkedQuoteCard';
import { RefreshStatus } from './RefreshStatus';
import { ShipmentActionsCard } from './ShipmentActionsCard';
import { ShipmentFactsCard } from './ShipmentFactsCard';
import { ShipmentHeader } from './ShipmentHeader';
import { ShipmentHero } from './ShipmentHero';
import { StageCard } from './StageCard';
import { StaleBanner } from './StaleBanner';
import { Timeline } from './Timeline';

interface ShipmentDetailProps extends ShipmentWithEvents {
  onOpenQuote: (quoteId: string) => void;
  onStartCalculation: () => void;
  onClose: () => void;
}

export function ShipmentDetail({
  shipment,
  events,
  onOpenQuote,
  onStartCalculation,
  onClose,
}: ShipmentDetailProps) {
  const now = useNow();
  const isVisible = useIsVisible();
  const { refresh, isRefreshing } = useShipmentRefresh(shipment);
  const [markSeen] = useMarkShipmentSeenMutation();

  useEffect(() => {
    if (isVisible && shipment.hasUnseenChange) void markSeen(shipment.id);
  }, [isVisible, shipment, markSeen]);

  return (
    <>
      <ShipmentHeader shipment={shipment} />
      <Screen onRefresh={refresh}>
        <StaleBanner shipment={shipment} now={now} />
        <ShipmentHero shipment={shipment} now={now} />
        <StageCard shipment={shipment} events={events} />
        <Card>
          <RefreshStatus
            lastCheckedAt={shipment.lastCheckedAt}
            now={now}
            isRefreshing={isRefreshing}
            onRefresh={refresh}
          />
          <Divider />
          <Timeline events={events} now={now} />
        </Card>
        <ShipmentFactsCard shipment={shipment} />
        <LinkedQuoteCard
          shipmentId={shipment.id}
          onOpenQuote={onOpenQuote}
          onStartCalculation={onStartCalculation}
        />
        <ShipmentActionsCard shipment={shipment} onClose={onClose} />
        <DhlAttribution />
      </Screen>
    </>
  );
}
