import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '../../../../components/Box';
import { IconButton } from '../../../../components/IconButton';
import { Sheet } from '../../../../components/Sheet';
import { Text } from '../../../../components/Text';
import type { Store } from '../../../../services/StorefrontApi';
import { formatStoreAddress } from '../../store';
import { QrCode } from './QrCode';

export function QrCodeButton({ store }: { store: Store }) {
  const { t } = useTranslation('storefront');
  const [isOpen, setIsOpen] = useState(false);
  const address = formatStoreAddress(store);

  return (
    <>
      <IconButton
        icon={QrCodeIcon}
        color="onHero"
        backgroundColor="heroRaised"
        label={t('qr.show')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={store.name} onClose={() => setIsOpen(false)}>
        <Box accessible role="img" aria-label={t('qr.label', { address })} alignSelf="center">
          <QrCode text={store.url} />
        </Box>
        <Text variant="heading" textAlign="center" selectable>
          {address}
        </Text>
        <Text color="textMuted" textAlign="center">
          {t('qr.hint')}
        </Text>
      </Sheet>
    </>
  );
}
