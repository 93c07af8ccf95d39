import { useNavigation } from '@react-navigation/native';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../../../components/Toast';
import { useServices } from '../../../../services/ServicesContext';
import { useAppDispatch } from '../../../../state/thunk';
import { Calculator } from '../../../calculator/components/Calculator';
import { discardDraft } from '../../../calculator/draft/draftsSlice';
import type { QuoteContent } from '../../../calculator/quoteInput';
import type { QuoteRoute } from '../../../calculator/quoteResult';
import { createQuote, editQuote, getQuoteKind, type QuoteFamily } from '../../quote';
import { writeQuotes } from '../../quoteThunks';
import { NewScenarioSheet, type CreatedScenario } from '../scenarios/NewScenarioSheet';
import { NameSuggestions } from './NameSuggestions';

type CalculatorProps = Pick<
  ComponentProps<typeof Calculator>,
  'draftKey' | 'initialContent' | 'isCopy' | 'aboveForm' | 'belowResults' | 'onOpenGuide'
>;

export interface QuoteEditorProps extends CalculatorProps {
  /** The calculator to show until the user switches to the other one. */
  defaultRoute: QuoteRoute;
  /** The saved quote that is edited. Without it, saving creates a quote. */
  family?: QuoteFamily;
  onSaved?: (quoteId: string) => void;
  onScenarioCreated: (created: CreatedScenario) => void;
}

/** The calculator with saving, "Duplicate as scenario" and suggestions of earlier names. */
export function QuoteEditor({
  defaultRoute,
  family,
  onSaved,
  onScenarioCreated,
  ...calculatorProps
}: QuoteEditorProps) {
  const { t } = useTranslation('quotes');
  const { clock } = useServices();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [chosenRoute, setChosenRoute] = useState<QuoteRoute | null>(null);
  const [saveError, setSaveError] = useState<unknown>(null);
  const [scenarioContent, setScenarioContent] = useState<QuoteContent | null>(null);

  async function saveContent(content: QuoteContent): Promise<void> {
    const now = clock.now();
    const quote = family ? editQuote(family.quote, content, now) : createQuote(content, now);
    setSaveError(null);
    try {
      await dispatch(writeQuotes([quote], quote.id));
    } catch (error) {
      setSaveError(error);
      return;
    }
    setChosenRoute(null);
    dispatch(discardDraft(calculatorProps.draftKey));
    showToast({ message: t(`saved.${getQuoteKind(quote)}`) });
    // The user can leave during the write, and the callback would then replace another page.
    if (navigation.isFocused()) onSaved?.(quote.id);
  }

  function openScenario(created: CreatedScenario): void {
    setScenarioContent(null);
    setChosenRoute(null);
    dispatch(discardDraft(calculatorProps.draftKey));
    if (navigation.isFocused()) onScenarioCreated(created);
  }

  return (
    <>
      <Calculator
        {...calculatorProps}
        route={chosenRoute ?? defaultRoute}
        onRouteChange={setChosenRoute}
        isSaved={family !== undefined}
        onSave={saveContent}
        saveError={saveError}
        NameSuggestions={NameSuggestions}
        quoteActions={[
          { icon: CopyPlus, label: t('scenarios.duplicate'), onPress: setScenarioContent },
        ]}
      />
      {scenarioContent && (
        <NewScenarioSheet
          content={scenarioContent}
          family={family}
          onCreated={openScenario}
          onClose={() => setScenarioContent(null)}
        />
      )}
    </>
  );
}
