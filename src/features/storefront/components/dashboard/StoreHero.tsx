import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Share2 from 'lucide-react-native/icons/share-2';
import StoreIcon from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';

import { Box } from '../../../../components/Box';
import { Button } from '../../../../components/Button';
import { MAX_TITLE_FONT_SCALE, useIsLargeText } from '../../../../components/fontScale';
import { HeroCard } from '../../../../components/HeroCard';
import { Icon } from '../../../../components/Icon';
import { IconButton } from '../../../../components/IconButton';
import { Text } from '../../../../components/Text';
import { useToast } from '../../../../components/Toast';
import { Touchable } from '../../../../components/Touchable';
import { useFailureToast } from '../../../../components/useFailureToast';
import { useServices } from '../../../../services/ServicesContext';
import type { Store } from '../../../../services/StorefrontApi';
import { formatStoreAddress } from '../../store';
import { Thumbnail } from '../photos/Thumbnail';
import { QrCodeButton } from './QrCodeButton';

const LOGO_SIZE = 46;

function StoreLogo({ store }: { store: Store }) {
  if (store.logoPhotoId) return <Thumbnail size={LOGO_SIZE} photoId={store.logoPhotoId} />;
  return (
    <Box
      aria-hidden
      width={LOGO_SIZE}
      height={LOGO_SIZE}
      alignItems="center"
      justifyContent="center"
      borderRadius="field"
      backgroundColor="accent"
    >
      {store.initials ? (
        <Text variant="heading" color="onAccent" allowFontScaling={false}>
          {store.initials}
        </Text>
      ) : (
        <Icon icon={StoreIcon} color="onAccent" />
      )}
    </Box>
  );
}

/** The store's public address, and the ways to give it to a customer. */
export function StoreHero({ store }: { store: Store }) {
  const { t } = useTranslation(['storefront', 'common']);
  const { clipboard, device, share } = useServices();
  const showToast = useToast();
  const showFailure = useFailureToast();
  // Beside the logo, large text would break in the middle of a word.
  const isLargeText = useIsLargeText();
  const { name, url } = store;

  function copyAddress(): void {
    clipboard.writeText(url);
    showToast({ message: t('address.copied') });
  }

  return (
    <HeroCard>
      {isLargeText && <StoreLogo store={store} />}
      <Touchable
        role="link"
        label={null}
        accessibilityHint={t('address.open')}
        onPress={() => void device.openUrl(url).catch(showFailure)}
      >
        <Box flexDirection="row" alignItems="center" gap="m">
          {!isLargeText && <StoreLogo store={store} />}
          <Box flex={1}>
            <Text
              variant="heading"
              color="onHero"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
            >
              {name}
            </Text>
            <Text variant="caption" color="onHeroMuted">
              {formatStoreAddress(store)}
            </Text>
          </Box>
          <Icon icon={ExternalLink} color="onHeroMuted" size={18} />
        </Box>
      </Touchable>
      <Box flexDirection="row" flexWrap="wrap" alignItems="center" gap="s">
        <Box flexGrow={1}>
          <Button
            variant="accent"
            size="small"
            icon={Share2}
            label={t('common:share')}
            onPress={() =>
              share.shareText(t('address.shareText', { name, url })).catch(showFailure)
            }
          />
        </Box>
        <IconButton
          icon={Copy}
          color="onHero"
          backgroundColor="heroRaised"
          label={t('address.copy')}
          onPress={copyAddress}
        />
        <QrCodeButton store={store} />
      </Box>
    </HeroCard>
  );
}
