import { useMemo, useRef, useState, type ComponentType, type ReactNode } from 'react';
import { KeyboardController } from 'react-native-keyboard-controller';

import { Box, type BoxProps } from '../../../components/Box';
import { Screen, type ScreenScrollHandle } from '../../../components/Screen';
import type { CategoryId } from '../../import-guide/categories';
import { TermSheetProvider } from '../../import-guide/components/TermSheetProvider';
import { DraftProvider, type DraftProviderProps } from '../draft/DraftProvider';
import { SubmissionProvider } from '../draft/SubmissionProvider';
import type { QuoteRoute } from '../quoteResult';
import { CalculatorHeader } from './CalculatorHeader';
import { DraftBanners } from './DraftBanners';
import { AdValoremCard } from './form/AdValoremCard';
import { CostsCard } from './form/CostsCard';
import { MoreOptionsCard } from './form/MoreOptionsCard';
import { NameSuggestionsContext, type NameSuggestionsProps } from './form/NameFields';
import { PermitWarnings } from './form/PermitWarnings';
import { ProductsCard } from './form/ProductsCard';
import { RouteBanner } from './form/RouteBanner';
import { SaleCard } from './form/SaleCard';
import { QuoteActionsCard, type QuoteAction } from './QuoteActionsCard';
import { Breakdown } from './results/Breakdown';
import { ResultBar, type SaveProps } from './results/ResultBar';

interface CalculatorProps extends DraftProviderProps, SaveProps {
  onRouteChange: (route: QuoteRoute) => void;
  /** Opens the import guide, at a category if one is given. */
  onOpenGuide: (categoryId?: CategoryId) => void;
  /** Rows under the results that act on the draft's content. */
  quoteActions?: readonly QuoteAction[];
  aboveForm?: ReactNode;
  belowResults?: ReactNode;
  NameSuggestions?: ComponentType<NameSuggestionsProps>;
}

interface FormWithBreakdownProps {
  children: ReactNode;
  onFormLayout: BoxProps['onLayout'];
  onBreakdownRendered?: () => void;
}

/** Tracks the focus events that bubble from the fields, without rendering `children` again. */
function FormWithBreakdown({
  children,
  onFormLayout,
  onBreakdownRendered,
}: FormWithBreakdownProps) {
  const [isFormFocused, setIsFormFocused] = useState(false);
  return (
    <>
      <Box
        gap="m"
        onLayout={onFormLayout}
        onFocus={() => setIsFormFocused(true)}
        onBlur={() => setIsFormFocused(false)}
      >
        {children}
      </Box>
      <Breakdown isFormFocused={isFormFocused} onRendered={onBreakdownRendered} />
    </>
  );
}

/** Both calculators. Only its leaves subscribe to the draft, so a keystroke does not render it. */
export function Calculator({
  draftKey,
  initialContent,
  isCopy,
  route,
  onRouteChange,
  onOpenGuide,
  quoteActions = [],
  aboveForm,
  belowResults,
  NameSuggestions,
  ...saveProps
}: CalculatorProps) {
  const scrollRef = useRef<ScreenScrollHandle>(null);
  const formBottomRef = useRef(0);
  const [isScrollPending, setIsScrollPending] = useState(false);
  const nameSuggestions = useMemo(() => ({ Suggestions: NameSuggestions }), [NameSuggestions]);

  async function showBreakdown(): Promise<void> {
    await KeyboardController.dismiss();
    // The scroll view cannot reach a breakdown that has not rendered yet.
    setIsScrollPending(true);
  }

  function scrollToBreakdown(): void {
    setIsScrollPending(false);
    scrollRef.current?.scrollTo({ y: formBottomRef.current });
  }

  return (
    <DraftProvider
      draftKey={draftKey}
      initialContent={initialContent}
      isCopy={isCopy}
      route={route}
    >
      <SubmissionProvider>
        <TermSheetProvider>
          <CalculatorHeader />
          <Screen
            scrollRef={scrollRef}
            footerColor="hero"
            footer={
              <ResultBar
                {...saveProps}
                onShowBreakdown={() => void showBreakdown()}
                onRouteChange={onRouteChange}
              />
            }
          >
            <FormWithBreakdown
              onBreakdownRendered={isScrollPending ? scrollToBreakdown : undefined}
              onFormLayout={(event) => {
                const { y, height } = event.nativeEvent.layout;
                formBottomRef.current = y + height;
              }}
            >
              <DraftBanners />
              {aboveForm}
              <NameSuggestionsContext value={nameSuggestions}>
                <ProductsCard />
              </NameSuggestionsContext>
              <RouteBanner onRouteChange={onRouteChange} />
              <PermitWarnings onOpenGuide={onOpenGuide} />
              <CostsCard />
              {route === 'simplified' && <AdValoremCard onOpenGuide={() => onOpenGuide()} />}
              <SaleCard />
              <MoreOptionsCard />
            </FormWithBreakdown>
            <QuoteActionsCard actions={quoteActions} />
            {belowResults}
          </Screen>
        </TermSheetProvider>
      </SubmissionProvider>
    </DraftProvider>
  );
}
