import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { StoreFormControl } from '../../storeForm';
import { ToggleCard } from '../ToggleCard';

export function PublishNowCard({ control }: { control: StoreFormControl }) {
  const { t } = useTranslation('storefront');
  const { value = false, onChange } = useController({ control, name: 'published' }).field;
  return (
    <ToggleCard
      label={t('form.publishNow')}
      description={t(value ? 'publishing.published' : 'form.publishLater')}
      isOn={value}
      onChange={onChange}
    />
  );
}
