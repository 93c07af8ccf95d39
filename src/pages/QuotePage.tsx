import { hasSalePrice } from '../features/calculator/saleTerms';
import { QuoteEditor } from '../features/quotes/components/editor/QuoteEditor';
import { RecalculationOffer } from '../features/quotes/components/editor/RecalculationOffer';
import { SavedQuoteActions } from '../features/quotes/components/editor/SavedQuoteActions';
import { SavedQuoteCard } from '../features/quotes/components/editor/SavedQuoteCard';
import { SavedScenarioCard } from '../features/quotes/components/editor/SavedScenarioCard';
import { QuoteFamilyLoader } from '../features/quotes/components/QuoteFamilyLoader';
import { getQuoteKind, type QuoteFamily } from '../features/quotes/quote';
import { summarizeQuote } from '../features/quotes/quoteSummary';
import { SellInStoreCard } from '../features/storefront/components/SellInStoreCard';
import { LinkedShipmentCard } from '../features/tracking/components/LinkedShipmentCard';
import { openGuide } from './quoteNavigation';
import type { PageProps } from './routes';

interface SavedQuoteProps {
  family: QuoteFamily;
  navigation: PageProps<'Quote'>['navigation'];
}

function SavedQuote({ family, navigation }: SavedQuoteProps) {
  const { quote, baseQuote } = family;
  const quoteId = quote.id;
  const summary = summarizeQuote(quote);
  const isScenario = getQuoteKind(quote) === 'scenario';

  /** Returns to the side-by-side page, or replaces this page with it if it is not in the stack. */
  function showScenarios(): void {
    navigation.popTo('Scenarios', { quoteId: baseQuote.id });
  }

  function closePage(): void {
    // The user can leave during a slow deletion.
    if (navigation.isFocused()) navigation.goBack();
  }

  function openComparison(productName: string | undefined): void {
    if (productName === undefined) navigation.navigate('ComparisonProducts');
    else navigation.navigate('ComparisonQuotes', { productName, originQuoteId: quoteId });
  }

  const sellCard = !isScenario && (
    <SellInStoreCard
      quote={quote}
      onOpenEditor={(target) => navigation.navigate('ProductEditor', target)}
      onOpenStore={() =>
        navigation.popTo('Tabs', {
          screen: 'StoreTab',
          params: { screen: 'Store', pop: true },
        })
      }
    />
  );
  // A private buyer sets no selling price, and sees the offer only at the end.
  const isForSale = quote.input.items.some(hasSalePrice);

  const aboveForm = isScenario ? (
    <SavedScenarioCard family={family} onOpenScenarios={showScenarios} />
  ) : (
    <>
      <SavedQuoteCard
        family={family}
        summary={summary}
        onOpenScenarios={() => navigation.navigate('Scenarios', { quoteId })}
        onCompare={openComparison}
        onRepeatOrder={() => navigation.navigate('QuoteCopy', { quoteId, kind: 'repeatOrder' })}
      />
      <RecalculationOffer family={family} />
      {isForSale && sellCard}
    </>
  );

  return (
    <QuoteEditor
      key={quoteId}
      family={family}
      draftKey={quoteId}
      initialContent={quote}
      defaultRoute={summary.route}
      onOpenGuide={(categoryId) => openGuide(navigation, categoryId)}
      onSaved={isScenario ? showScenarios : undefined}
      onScenarioCreated={({ scenarioId }) => navigation.push('Quote', { quoteId: scenarioId })}
      aboveForm={aboveForm}
      belowResults={
        <>
          {!isForSale && sellCard}
          <LinkedShipmentCard
            quoteId={quoteId}
            onOpenShipment={(shipmentId) => navigation.navigate('ShipmentDetail', { shipmentId })}
          />
          <SavedQuoteActions
            quote={quote}
            onQuoteAnotherSupplier={() =>
              navigation.navigate('QuoteCopy', { quoteId, kind: 'anotherSupplier' })
            }
            onDeleted={closePage}
          />
        </>
      }
    />
  );
}

/** A saved quote or scenario, open for editing. */
export function QuotePage({ navigation, route: { params } }: PageProps<'Quote'>) {
  return (
    <QuoteFamilyLoader quoteId={params.quoteId} onBack={() => navigation.goBack()}>
      {(family) => <SavedQuote family={family} navigation={navigation} />}
    </QuoteFamilyLoader>
  );
}
