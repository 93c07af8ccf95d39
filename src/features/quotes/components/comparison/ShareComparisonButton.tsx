import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../../components/IconButton';
import { useToast } from '../../../../components/Toast';
import { useServices } from '../../../../services/ServicesContext';
import type { Comparison } from '../../comparison/compareSuppliers';
import { useComparisonText } from '../../comparison/useComparisonText';

export function ShareComparisonButton({ comparison }: { comparison: Comparison }) {
  const { t } = useTranslation('quotes');
  const { share } = useServices();
  const showToast = useToast();
  const { buildSharedText } = useComparisonText(comparison);

  async function shareComparison(): Promise<void> {
    try {
      await share.shareText(buildSharedText());
    } catch {
      showToast({ message: t('comparison.shareFailed') });
    }
  }

  return <IconButton icon={Share2} label={t('comparison.share')} onPress={shareComparison} />;
}
