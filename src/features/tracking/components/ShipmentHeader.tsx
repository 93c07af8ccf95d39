import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { FailureBanner } from '../../../components/FailureBanner';
import { IconButton } from '../../../components/IconButton';
import { Sheet } from '../../../components/Sheet';
import { StackHeader } from '../../../components/StackHeader';
import { TextField } from '../../../components/TextField';
import { useExclusiveAction } from '../../../components/useExclusiveAction';
import { getShipmentName, MAX_LABEL_LENGTH, type Shipment } from '../shipment';
import { useRenameShipmentMutation } from '../trackingApi';

interface LabelSheetProps {
  shipment: Shipment;
  title: string;
  isOpen: boolean;
  onClose: () => void;
}

function LabelSheet({ shipment, ...sheetProps }: LabelSheetProps) {
  const { t } = useTranslation(['tracking', 'common']);
  // The text is kept outside the sheet's content, so that closing it by accident loses nothing.
  const [text, setText] = useState(shipment.label ?? '');
  const [renameShipment, { error }] = useRenameShipmentMutation();
  const { runAction: saveLabel, isRunning } = useExclusiveAction(async () => {
    const result = await renameShipment({ id: shipment.id, label: text.trim() || null });
    if (!result.error) sheetProps.onClose();
  });

  return (
    <Sheet {...sheetProps}>
      <TextField
        label={t('label.field')}
        hint={t('label.hint')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={saveLabel}
        maxLength={MAX_LABEL_LENGTH}
        returnKeyType="done"
        autoFocus
      />
      <FailureBanner error={error} />
      <Button label={t('common:save')} onPress={saveLabel} isLoading={isRunning} />
    </Sheet>
  );
}

/** The page's title, and the action that edits it. */
export function ShipmentHeader({ shipment }: { shipment: Shipment }) {
  const { t } = useTranslation('tracking');
  const [isEditing, setIsEditing] = useState(false);
  const editLabel = t(shipment.label === null ? 'label.add' : 'label.edit');
  return (
    <>
      <StackHeader
        title={getShipmentName(shipment)}
        actions={<IconButton icon={Pencil} label={editLabel} onPress={() => setIsEditing(true)} />}
      />
      <LabelSheet
        shipment={shipment}
        title={editLabel}
        isOpen={isEditing}
        onClose={() => setIsEditing(false)}
      />
    </>
  );
}
