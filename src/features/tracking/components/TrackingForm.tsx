import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions } from 'react-native';

import { Box } from '../../../components/Box';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { InputBar } from '../../../components/InputBar';
import { Text } from '../../../components/Text';
import { useExclusiveAction } from '../../../components/useExclusiveAction';
import { useLanguage } from '../../../i18n/useLanguage';
import { useServices } from '../../../services/ServicesContext';
import { findTrackingNumber, parseTrackingNumber } from '../parseTrackingNumber';
import { useTrackShipmentMutation } from '../trackingApi';
import { LookupFailureBanner } from './LookupFailureBanner';

/** Below this width the placeholder is clipped, so the button moves to its own line. */
const MIN_INPUT_WIDTH = 210;

export function TrackingForm({ onTracked }: { onTracked: (shipmentId: string) => void }) {
  const { t } = useTranslation('tracking');
  const { clipboard } = useServices();
  const { fontScale } = useWindowDimensions();
  const language = useLanguage();
  const [text, setText] = useState('');
  const [fieldError, setFieldError] = useState<'invalid' | 'emptyClipboard' | null>(null);
  const [trackShipment, { error, originalArgs, reset }] = useTrackShipmentMutation();

  function changeText(newText: string): void {
    setText(newText);
    setFieldError(null);
    if (error) reset();
  }

  async function pasteText(): Promise<void> {
    const pastedText = (await clipboard.readText()).trim();
    changeText(findTrackingNumber(pastedText) ?? pastedText);
    if (pastedText === '') setFieldError('emptyClipboard');
  }

  const { runAction: submitForm, isRunning } = useExclusiveAction(async () => {
    const trackingNumber = parseTrackingNumber(text);
    if (trackingNumber === null) {
      setFieldError('invalid');
      return;
    }
    Keyboard.dismiss();
    const { data: shipmentId } = await trackShipment({ trackingNumber, language });
    if (shipmentId === undefined) return;
    setText('');
    onTracked(shipmentId);
  });

  const accessory =
    text === ''
      ? { icon: ClipboardPaste, label: t('form.paste'), onPress: pasteText }
      : { icon: X, label: t('form.clear'), onPress: () => changeText('') };

  return (
    <Box gap="s">
      <Box flexDirection="row" flexWrap="wrap" alignItems="flex-start" gap="s">
        <Box flexBasis={MIN_INPUT_WIDTH * fontScale} flexGrow={100} flexShrink={1} gap="xs">
          <InputBar
            label={t('form.label')}
            value={text}
            onChangeText={changeText}
            onSubmitEditing={submitForm}
            readOnly={isRunning}
            hasError={fieldError !== null}
            autoCapitalize="characters"
            autoComplete="off"
            returnKeyType="search"
            accessory={<IconButton {...accessory} color="textMuted" isDisabled={isRunning} />}
          />
          {fieldError && (
            <Text variant="caption" color="negative" role="alert">
              {t(`form.${fieldError}`)}
            </Text>
          )}
        </Box>
        <Box flexGrow={1}>
          <Button label={t('form.submit')} onPress={submitForm} isLoading={isRunning} />
        </Box>
      </Box>
      {error && originalArgs && (
        <LookupFailureBanner error={error} trackingNumber={originalArgs.trackingNumber} />
      )}
    </Box>
  );
}
