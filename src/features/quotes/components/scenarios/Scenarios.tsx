import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../../components/Banner';
import { Box } from '../../../../components/Box';
import { Button } from '../../../../components/Button';
import { Card } from '../../../../components/Card';
import { SectionHeading } from '../../../../components/Heading';
import { Screen } from '../../../../components/Screen';
import { buildQuoteItems } from '../../historyItems';
import type { QuoteFamily } from '../../quote';
import { summarizeQuote } from '../../quoteSummary';
import { calculateVariant } from '../../scenarios/variant';
import { buildInputRows, buildResultRows } from '../../scenarios/variantRows';
import { useQuoteLabels } from '../../useQuoteLabels';
import { DeletableQuoteRow } from '../DeletableQuoteRow';
import { VariantTable } from '../table/VariantTable';
import { NewScenarioSheet } from './NewScenarioSheet';
import { ScenarioChartCard } from './ScenarioChartCard';
import { ScenarioPresets } from './ScenarioPresets';

interface ScenariosProps {
  family: QuoteFamily;
  onOpenScenario: (scenarioId: string) => void;
}

function NewScenarioButton({ family, onOpenScenario }: ScenariosProps) {
  const { t } = useTranslation('quotes');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        variant="tonal"
        icon={Plus}
        label={t('scenarios.new')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <NewScenarioSheet
          content={family.baseQuote}
          family={family}
          onClose={() => setIsSheetOpen(false)}
          onCreated={({ scenarioId }) => {
            setIsSheetOpen(false);
            onOpenScenario(scenarioId);
          }}
        />
      )}
    </>
  );
}

export function Scenarios({ family, onOpenScenario }: ScenariosProps) {
  const { t } = useTranslation(['quotes', 'calculator']);
  const { formatName } = useQuoteLabels();
  const { baseQuote, scenarios } = family;
  const variants = [baseQuote, ...scenarios].map(({ scenarioName, input }) =>
    calculateVariant(scenarioName ?? t('scenarios.base'), input),
  );
  const rows = [...buildInputRows(variants, t), ...buildResultRows(variants)];

  return (
    <Screen>
      <ScenarioPresets family={family} />
      {scenarios.length === 0 && (
        <Banner tone="info" icon={Lightbulb} message={t('scenarios.emptyHint')} />
      )}
      <ScenarioChartCard title={formatName(summarizeQuote(baseQuote))} variants={variants} />
      <Card paddingVertical="m" paddingRight="s">
        <VariantTable variants={variants} rows={rows} />
      </Card>
      <NewScenarioButton family={family} onOpenScenario={onOpenScenario} />
      {scenarios.length > 0 && (
        <>
          <SectionHeading title={t('scenarios.listHeading')} />
          <Box>
            {buildQuoteItems(scenarios.map(summarizeQuote)).map((item) => (
              <DeletableQuoteRow key={item.id} item={item} onOpen={onOpenScenario} />
            ))}
          </Box>
        </>
      )}
    </Screen>
  );
}
