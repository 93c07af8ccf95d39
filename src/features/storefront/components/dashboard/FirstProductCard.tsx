import Tag from 'lucide-react-native/icons/tag';
import { useTranslation } from 'react-i18next';

import { Box } from '../../../../components/Box';
import { Button } from '../../../../components/Button';
import { Card } from '../../../../components/Card';
import { IconTile } from '../../../../components/IconTile';
import { Text } from '../../../../components/Text';

/** The empty product list. An EmptyState is too tall to fit below the store's cards. */
export function FirstProductCard({ onAddProduct }: { onAddProduct: () => void }) {
  const { t } = useTranslation('storefront');
  return (
    <Card>
      <Box alignItems="center" gap="s" paddingVertical="s">
        <IconTile icon={Tag} tone="warning" size={60} />
        <Text variant="amount" role="heading" textAlign="center" marginTop="xs">
          {t('products.emptyTitle')}
        </Text>
        <Text color="textMuted" textAlign="center">
          {t('products.emptyMessage')}
        </Text>
      </Box>
      <Button label={t('products.addFirst')} onPress={onAddProduct} />
    </Card>
  );
}
