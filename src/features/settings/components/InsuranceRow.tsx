import Shield from 'lucide-react-native/icons/shield';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { ValueForm } from '../../../components/ValueForm';
import { parsePercent } from '../../../lib/money';
import { useAppDispatch } from '../../../state/thunk';
import { selectSettings, updateSettings } from '../settingsSlice';

export function InsuranceRow() {
  const { t } = useTranslation(['settings', 'common']);
  const dispatch = useAppDispatch();
  const { defaultInsurancePct } = useSelector(selectSettings);
  const [isOpen, setIsOpen] = useState(false);

  async function savePercent(percent: string): Promise<void> {
    await dispatch(updateSettings({ defaultInsurancePct: percent }));
    setIsOpen(false);
  }

  return (
    <>
      <ListRow
        icon={Shield}
        title={t('insurance.title')}
        value={`${defaultInsurancePct} %`}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={t('insurance.title')} onClose={() => setIsOpen(false)}>
        <Text color="textMuted">{t('insurance.description')}</Text>
        <ValueForm
          label={t('insurance.field')}
          suffix="%"
          autoFocus
          initialText={defaultInsurancePct}
          parseValue={parsePercent}
          invalidMessage={t('insurance.invalid')}
          submitLabel={t('common:save')}
          onSubmit={savePercent}
        />
      </Sheet>
    </>
  );
}
