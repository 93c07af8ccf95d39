import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { getCategoryStatus, getPermitAgency, type CategoryId } from '../categories';

interface PermitWarningProps {
  categoryId: CategoryId;
  onOpenGuide: () => void;
}

/** Warns that a category needs a permit or is prohibited. It renders nothing for any other. */
export function PermitWarning({ categoryId, onOpenGuide }: PermitWarningProps) {
  const { t } = useTranslation('importGuide');
  const status = getCategoryStatus(categoryId);
  if (status === 'unrestricted') {
    return null;
  }
  const values = { category: t(`categories.${categoryId}`), agency: getPermitAgency(categoryId) };
  return (
    <Banner
      tone={status === 'prohibited' ? 'negative' : 'warning'}
      icon={ShieldAlert}
      title={t(`warning.${status}`, values)}
      message={t(`statusMessage.${status}`, values)}
      action={{ label: t('warning.open'), onPress: onOpenGuide }}
    />
  );
}
