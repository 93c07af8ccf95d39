import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../../components/ListCard';
import { SplitRow } from '../../../components/SplitRow';
import { Text } from '../../../components/Text';
import { TextButton } from '../../../components/TextButton';
import { useFailureToast } from '../../../components/useFailureToast';
import { useSaveQuoteLinkMutation } from '../trackingApi';

interface LinkCardProps {
  title: string;
  shipmentId: string;
  /** The row of the other side of the link. */
  children: ReactNode;
}

/** An existing link between a quote and a shipment, with the action that removes it. */
export function LinkCard({ title, shipmentId, children }: LinkCardProps) {
  const { t } = useTranslation('tracking');
  const showFailure = useFailureToast();
  const [saveLink] = useSaveQuoteLinkMutation();
  return (
    <ListCard>
      <SplitRow paddingVertical="m">
        <Text variant="caption">{title}</Text>
        <TextButton
          icon={Unlink}
          label={t('link.remove')}
          onPress={() => saveLink({ shipmentId, quoteId: null }).unwrap().catch(showFailure)}
        />
      </SplitRow>
      {children}
    </ListCard>
  );
}
