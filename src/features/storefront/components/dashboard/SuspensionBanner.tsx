import { useTranslation } from 'react-i18next';

import { Banner } from '../../../../components/Banner';
import { useToast } from '../../../../components/Toast';
import { useServices } from '../../../../services/ServicesContext';
import type { Store } from '../../../../services/StorefrontApi';

export function SuspensionBanner({ store: { supportEmail, username } }: { store: Store }) {
  const { t } = useTranslation('storefront');
  const { clipboard, device } = useServices();
  const showToast = useToast();
  const title = t('suspended.title');
  const message = t('suspended.message');

  async function composeEmail(address: string): Promise<void> {
    const subject = encodeURIComponent(t('suspended.emailSubject', { username }));
    try {
      await device.openUrl(`mailto:${address}?subject=${subject}`);
    } catch {
      // openUrl rejects on a phone without a mail app.
      clipboard.writeText(address);
      showToast({ message: t('suspended.addressCopied') });
    }
  }

  if (supportEmail === undefined) return <Banner tone="negative" title={title} message={message} />;
  return (
    <Banner
      tone="negative"
      title={title}
      message={`${message} ${t('suspended.contactHint', { supportEmail })}`}
      action={{ label: t('suspended.contact'), onPress: () => composeEmail(supportEmail) }}
    />
  );
}
