import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';

import { Banner } from '../../../components/Banner';
import { Box } from '../../../components/Box';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { TextButton } from '../../../components/TextButton';
import { Toggle } from '../../../components/Toggle';
import { bindUnitsToNumbers } from '../../../lib/money';
import { useServices } from '../../../services/ServicesContext';
import { buildSummaryText } from '../buildSummaryText';
import { calculateQuote } from '../calculateQuote';
import { useDraftEditor, useDraftValue } from '../draft/DraftProvider';

/** Of the window's height. It keeps the Share button in view under a long summary. */
const PREVIEW_MAX_HEIGHT_FRACTION = 0.4;

/** Shows the spans that start a line between asterisks in bold, as WhatsApp will. */
function renderBoldSpans(text: string): ReactNode {
  // split puts each captured span at an odd index.
  return text.split(/^\*(.+)\*/m).map((span, index) =>
    index % 2 === 0 ? (
      span
    ) : (
      <Text key={index} variant="label">
        {span}
      </Text>
    ),
  );
}

/** Reads the draft itself, because the breakdown that holds its button lags behind typing. */
function SummaryPreview({ onShared }: { onShared: () => void }) {
  const { t } = useTranslation('calculator');
  const { share } = useServices();
  const maxHeight = useWindowDimensions().height * PREVIEW_MAX_HEIGHT_FRACTION;
  const input = useSelector(useDraftEditor().selectShownInput);
  const supplier = useDraftValue((draft) => draft.supplier.trim());
  const [includesSupplier, setIncludesSupplier] = useState(false);
  const [includesMargin, setIncludesMargin] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  if (!input) {
    return null;
  }

  const quote = { input, result: calculateQuote(input) };
  const text = buildSummaryText(t, quote, {
    supplier: includesSupplier ? supplier : '',
    includesMargin,
  });

  async function shareSummary(): Promise<void> {
    try {
      if ((await share.shareText(text)) === 'shared') {
        onShared();
      }
    } catch {
      setHasFailed(true);
    }
  }

  return (
    <>
      <Box maxHeight={maxHeight} borderRadius="field" backgroundColor="primaryMuted">
        <ScrollView nestedScrollEnabled persistentScrollbar tabIndex={0}>
          <Text variant="caption" color="text" padding="m" selectable>
            {renderBoldSpans(bindUnitsToNumbers(text))}
          </Text>
        </ScrollView>
      </Box>
      <Box>
        {supplier !== '' && (
          <ListRow
            title={t('summary.includeSupplier')}
            accessory={
              <Toggle
                label={t('summary.includeSupplier')}
                isOn={includesSupplier}
                onChange={setIncludesSupplier}
              />
            }
          />
        )}
        {quote.result.marginPct !== null && (
          <ListRow
            title={t('summary.includeMargin')}
            accessory={
              <Toggle
                label={t('summary.includeMargin')}
                isOn={includesMargin}
                onChange={setIncludesMargin}
              />
            }
          />
        )}
      </Box>
      {hasFailed && <Banner tone="negative" message={t('summary.failed')} />}
      <Button icon={Share2} label={t('share', { ns: 'common' })} onPress={shareSummary} />
    </>
  );
}

/** Opens a preview. Supplier and margin start off each time, since it may go to a customer. */
export function ShareSummaryButton() {
  const { t } = useTranslation('calculator');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <TextButton icon={Share2} label={t('summary.title')} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title={t('summary.title')} onClose={() => setIsOpen(false)}>
        <SummaryPreview onShared={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}
