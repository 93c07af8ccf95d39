import Link from 'lucide-react-native/icons/link';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';

import { Box } from '../../../components/Box';
import { Button } from '../../../components/Button';
import { HeroCard } from '../../../components/HeroCard';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { TextButton } from '../../../components/TextButton';
import { StoreIllustration } from './StoreIllustration';

const BENEFITS = [
  { name: 'link', icon: Link, tone: 'info' },
  { name: 'orders', icon: MessageCircle, tone: 'positive' },
  { name: 'quotes', icon: Zap, tone: 'warning' },
] as const;

interface StoreIntroProps {
  onCreate: () => void;
  /** Absent while signed in. */
  onSignIn?: () => void;
}

/** What the Store tab shows to someone who has no store. */
export function StoreIntro({ onCreate, onSignIn }: StoreIntroProps) {
  const { t } = useTranslation('storefront');
  const footer = (
    <>
      <Button label={t('intro.create')} onPress={onCreate} />
      {onSignIn && (
        <Box alignItems="center" paddingTop="xs">
          <TextButton label={t('intro.signIn')} onPress={onSignIn} />
        </Box>
      )}
    </>
  );

  return (
    <Screen footer={footer}>
      <HeroCard>
        <StoreIllustration />
        <Box gap="xs">
          <Text variant="amount" role="heading" color="onHero" textAlign="center">
            {t('intro.title')}
          </Text>
          <Text color="onHeroMuted" textAlign="center">
            {t('intro.message')}
          </Text>
        </Box>
      </HeroCard>
      <ListCard>
        {BENEFITS.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`intro.${name}.title`)}
            subtitle={t(`intro.${name}.message`)}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
