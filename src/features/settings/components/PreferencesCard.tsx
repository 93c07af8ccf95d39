import Coins from 'lucide-react-native/icons/coins';
import Landmark from 'lucide-react-native/icons/landmark';
import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../../components/ListCard';
import { useLanguage } from '../../../i18n/useLanguage';
import { CURRENCIES, CURRENCY_SYMBOLS } from '../../../lib/money';
import { LANGUAGE_SETTINGS, TAX_REGIMES } from '../settingsSchema';
import { useSetting } from '../useSetting';
import { ChoiceRow } from './ChoiceRow';
import { InsuranceRow } from './InsuranceRow';

export function PreferencesCard() {
  const { t } = useTranslation('settings');
  const [currency, setCurrency] = useSetting('defaultCurrency');
  const [taxRegime, setTaxRegime] = useSetting('taxRegime');
  const [languageSetting, setLanguageSetting] = useSetting('language');
  const language = useLanguage();

  return (
    <ListCard>
      <ChoiceRow
        icon={Coins}
        title={t('currency.title')}
        description={t('currency.description')}
        valueLabel={CURRENCY_SYMBOLS[currency]}
        options={CURRENCIES.map((value) => ({ value, label: t(`currency.${value}`) }))}
        value={currency}
        onChange={setCurrency}
      />
      <InsuranceRow />
      <ChoiceRow
        icon={Landmark}
        title={t('taxRegime.title')}
        description={t('taxRegime.description')}
        valueLabel={t(`taxRegime.${taxRegime}.short`)}
        options={TAX_REGIMES.map((value) => ({
          value,
          label: t(`taxRegime.${value}.label`),
          description: t(`taxRegime.${value}.description`),
        }))}
        value={taxRegime}
        onChange={setTaxRegime}
      />
      <ChoiceRow
        icon={Languages}
        title={t('language.title')}
        valueLabel={t(`language.${language}`)}
        options={LANGUAGE_SETTINGS.map((value) => ({ value, label: t(`language.${value}`) }))}
        value={languageSetting}
        onChange={setLanguageSetting}
      />
    </ListCard>
  );
}
