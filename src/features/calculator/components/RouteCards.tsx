import BadgeCheck from 'lucide-react-native/icons/badge-check';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Box } from '../../../components/Box';
import { Card } from '../../../components/Card';
import { FieldRow } from '../../../components/FieldRow';
import { IconTile } from '../../../components/IconTile';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { QuoteRoute } from '../quoteResult';

/** On a narrower screen, the usual padding would wrap the lines of a card. */
const FULL_PADDING_MIN_SCREEN_WIDTH = 360;

const ROUTE_TILES = {
  exempt: { icon: BadgeCheck, tone: 'positive' },
  simplified: { icon: ReceiptText, tone: 'warning' },
} as const;

function RouteCard({ route, onPress }: { route: QuoteRoute; onPress: () => void }) {
  const { t } = useTranslation('calculator');
  const isNarrow = useWindowDimensions().width < FULL_PADDING_MIN_SCREEN_WIDTH;
  return (
    <Touchable label={null} onPress={onPress} style={styles.card}>
      <Card flexGrow={1} paddingLeft={isNarrow ? 'm' : 'l'} paddingRight="s">
        <IconTile {...ROUTE_TILES[route]} />
        <Box>
          <Text variant="heading">{t(`routes.${route}`)}</Text>
          <Text variant="label" color="primary">
            {t(`routeCards.${route}.range`)}
          </Text>
          <Text variant="caption">{t(`routeCards.${route}.taxes`)}</Text>
        </Box>
      </Card>
    </Touchable>
  );
}

/** The entry points of the two calculators. */
export function RouteCards({ onSelect }: { onSelect: (route: QuoteRoute) => void }) {
  return (
    <FieldRow>
      <RouteCard route="exempt" onPress={() => onSelect('exempt')} />
      <RouteCard route="simplified" onPress={() => onSelect('simplified')} />
    </FieldRow>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
