import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Lock from 'lucide-react-native/icons/lock';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';

import { Box } from '../../../components/Box';
import { Card } from '../../../components/Card';
import { CardHeading } from '../../../components/Heading';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';

const topics = [
  { key: 'location', icon: CloudUpload },
  { key: 'privacy', icon: Lock },
  { key: 'store', icon: Store },
] as const;

export function BackupAdviceCard() {
  const { t } = useTranslation('backup');
  return (
    <Card>
      <CardHeading title={t('advice.title')} />
      {topics.map(({ key, icon }) => (
        <Box key={key} flexDirection="row" gap="m">
          <Icon icon={icon} color="primary" size={18} />
          <Text variant="caption" flex={1}>
            {t(`advice.${key}`)}
          </Text>
        </Box>
      ))}
    </Card>
  );
}
