import Archive from 'lucide-react-native/icons/archive';
import BookOpen from 'lucide-react-native/icons/book-open';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../components/ListCard';
import { ListRow } from '../components/ListRow';
import { Screen } from '../components/Screen';
import { TabHeader } from '../components/TabHeader';
import { Text } from '../components/Text';
import { NotificationsRow } from '../features/settings/components/NotificationsRow';
import { PreferencesCard } from '../features/settings/components/PreferencesCard';
import { ThemeCard } from '../features/settings/components/ThemeCard';
import type { PageProps } from './routes';

export function MorePage({ navigation }: PageProps<'More'>) {
  const { t } = useTranslation(['settings', 'common', 'importGuide', 'backup']);
  return (
    <>
      <TabHeader title={t('common:tabs.more')} />
      <Screen>
        <ThemeCard />
        <PreferencesCard />
        <ListCard>
          <NotificationsRow />
          <ListRow
            icon={Archive}
            title={t('backup:title')}
            onPress={() => navigation.navigate('Backup')}
          />
        </ListCard>
        <ListCard>
          <ListRow
            icon={BookOpen}
            title={t('importGuide:title')}
            onPress={() => navigation.navigate('ImportGuide')}
          />
          <ListRow
            icon={Info}
            title={t('about.title')}
            onPress={() => navigation.navigate('About')}
          />
        </ListCard>
        <Text variant="caption" textAlign="center" paddingHorizontal="l" paddingTop="xs">
          {t('shortDisclaimer')}
        </Text>
      </Screen>
    </>
  );
}
