import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { Box } from '../../../../components/Box';
import { Card } from '../../../../components/Card';
import { CardHeading } from '../../../../components/Heading';
import { Icon } from '../../../../components/Icon';
import { SegmentedControl } from '../../../../components/SegmentedControl';
import { Text } from '../../../../components/Text';
import { TextButton } from '../../../../components/TextButton';
import { formatPercent } from '../../../../lib/money';
import { AD_VALOREM_PRESETS_PCT } from '../../customsRates';
import { useDraftEditor, useDraftValue } from '../../draft/DraftProvider';
import { QuoteField } from './DraftFields';

const CUSTOM_CHOICE = 'custom';

export function AdValoremCard({ onOpenGuide }: { onOpenGuide: () => void }) {
  const { t } = useTranslation('calculator');
  const { changeDraft } = useDraftEditor();
  const choice = useDraftValue((draft) =>
    draft.isCustomAdValorem ? CUSTOM_CHOICE : draft.adValoremPct,
  );
  const segments = [
    ...AD_VALOREM_PRESETS_PCT.map((percent) => ({
      value: percent,
      label: formatPercent(percent, 0),
    })),
    { value: CUSTOM_CHOICE, label: t('adValorem.custom') },
  ];

  function selectChoice(nextChoice: string): void {
    changeDraft(
      nextChoice === CUSTOM_CHOICE
        ? { isCustomAdValorem: true }
        : { isCustomAdValorem: false, adValoremPct: nextChoice },
    );
  }

  return (
    <Card>
      <CardHeading
        title={t('adValorem.heading')}
        accessory={<TextButton label={t('adValorem.help')} onPress={onOpenGuide} />}
      />
      <SegmentedControl
        label={t('adValorem.heading')}
        segments={segments}
        value={choice}
        onChange={selectChoice}
      />
      {choice === CUSTOM_CHOICE && <QuoteField name="adValoremPct" termId="adValorem" />}
      <Box
        accessible
        role="switch"
        aria-checked
        aria-disabled
        aria-label={t('adValorem.salesTaxes')}
        flexDirection="row"
        alignItems="center"
        gap="s"
      >
        <Icon icon={Lock} color="textMuted" size={14} />
        <Text variant="caption" flex={1}>
          {t('adValorem.salesTaxes')}
        </Text>
      </Box>
    </Card>
  );
}
