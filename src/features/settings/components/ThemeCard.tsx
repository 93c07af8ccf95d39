import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { CardHeading } from '../../../components/Heading';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { THEME_SETTINGS } from '../settingsSchema';
import { useSetting } from '../useSetting';

export function ThemeCard() {
  const { t } = useTranslation('settings');
  const [theme, setTheme] = useSetting('theme');
  return (
    <Card>
      <CardHeading title={t('theme.title')} />
      <SegmentedControl
        label={t('theme.title')}
        segments={THEME_SETTINGS.map((value) => ({ value, label: t(`theme.${value}`) }))}
        value={theme}
        onChange={setTheme}
      />
    </Card>
  );
}
