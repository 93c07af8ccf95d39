import { useTranslation } from 'react-i18next';

import { Box } from './Box';
import { Button } from './Button';
import { FailureBanner } from './FailureBanner';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';
import type { Action } from './useExclusiveAction';

interface ConfirmSheetProps extends Pick<SheetProps, 'isOpen' | 'title' | 'onClose'> {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: Action;
  /** The error of the last attempt. */
  error?: unknown;
}

/** Asks before an action that cannot be undone. The caller closes it once the action succeeds. */
export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  error,
  ...sheetProps
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps}>
      <Text color="textMuted">{message}</Text>
      <FailureBanner error={error} />
      <Box gap="s" paddingTop="s">
        <Button variant="danger" label={confirmLabel} onPress={onConfirm} />
        <Button variant="neutral" label={cancelLabel ?? t('cancel')} onPress={sheetProps.onClose} />
      </Box>
    </Sheet>
  );
}
