import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';

import { Box } from '../../../components/Box';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Stat } from '../../../components/Stat';
import { useToast } from '../../../components/Toast';
import { formatQuantity } from '../../../lib/money';
import { useServices } from '../../../services/ServicesContext';
import type { Shipment } from '../shipment';

/** The technical details. Those that DHL does not report are left out. */
export function ShipmentFactsCard({ shipment }: { shipment: Shipment }) {
  const { t } = useTranslation('tracking');
  const { clipboard } = useServices();
  const showToast = useToast();
  const { trackingNumber, service, weightKg, pieces } = shipment;

  function copyTrackingNumber(): void {
    clipboard.writeText(trackingNumber);
    showToast({ message: t('detail.copied') });
  }

  return (
    <Card flexDirection="row" flexWrap="wrap" columnGap="xxl">
      <Box
        width="100%"
        flexDirection="row"
        alignItems="center"
        justifyContent="space-between"
        gap="m"
      >
        <Stat label={t('detail.trackingNumber')} value={trackingNumber} />
        <IconButton
          icon={Copy}
          color="primary"
          backgroundColor="primaryMuted"
          label={t('detail.copy')}
          onPress={copyTrackingNumber}
        />
      </Box>
      {service !== null && <Stat label={t('detail.service')} value={service} />}
      {(weightKg !== null || pieces !== null) && (
        <Box flexDirection="row" flexWrap="wrap" flexShrink={1} columnGap="xxl" rowGap="m">
          {weightKg !== null && <Stat label={t('detail.weight')} value={`${weightKg} kg`} />}
          {pieces !== null && <Stat label={t('detail.pieces')} value={formatQuantity(pieces)} />}
        </Box>
      )}
    </Card>
  );
}
