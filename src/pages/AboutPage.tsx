import Gift from 'lucide-react-native/icons/gift';
import Library from 'lucide-react-native/icons/library';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { version } from '../../package.json';
import { Box } from '../components/Box';
import { Card } from '../components/Card';
import { HeroCard } from '../components/HeroCard';
import { IconTile } from '../components/IconTile';
import { Logo } from '../components/Logo';
import { Screen } from '../components/Screen';
import { StackHeader } from '../components/StackHeader';
import { Text } from '../components/Text';

const sections = [
  { key: 'disclaimer', icon: Scale, tone: 'warning' },
  { key: 'privacy', icon: ShieldCheck, tone: 'primary' },
  { key: 'price', icon: Gift, tone: 'primary' },
  { key: 'credits', icon: Library, tone: 'primary' },
] as const;

export function AboutPage() {
  const { t } = useTranslation('settings');
  return (
    <Screen>
      <StackHeader title={t('about.title')} />
      <HeroCard alignItems="center" gap="xs" paddingVertical="xl">
        <Logo />
        <Text variant="title" color="onHero">
          Arribo
        </Text>
        <Text color="onHero" textAlign="center">
          {t('about.tagline')}
        </Text>
        <Text variant="caption" color="onHeroMuted">
          {t('about.version', { version })}
        </Text>
      </HeroCard>
      {sections.map(({ key, icon, tone }) => (
        <Card key={key} tabIndex={0}>
          <Box flexDirection="row" alignItems="center" gap="m">
            <IconTile icon={icon} tone={tone} size={36} />
            <Text variant="heading" role="heading" flex={1}>
              {t(`about.${key}.title`)}
            </Text>
          </Box>
          <Text color="textMuted">{t(`about.${key}.body`)}</Text>
        </Card>
      ))}
    </Screen>
  );
}
