import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { CategoryId } from '../features/import-guide/categories';
import type { QuoteEditorProps } from '../features/quotes/components/editor/QuoteEditor';
import type { RouteParamList } from './routes';

type Navigation = Pick<
  NativeStackNavigationProp<RouteParamList>,
  'goBack' | 'navigate' | 'push' | 'replace'
>;
type NewQuoteHandlers = Pick<QuoteEditorProps, 'onOpenGuide' | 'onSaved' | 'onScenarioCreated'>;

export function openGuide(navigation: Navigation, categoryId?: CategoryId): void {
  if (categoryId) navigation.navigate('GuideCategory', { categoryId });
  else navigation.navigate('ImportGuide');
}

/** Opens the calculator above a page with an empty quote picker. That page keeps its input. */
export function openCalculatorFromPicker(navigation: Navigation): void {
  navigation.navigate('Calculator', { route: 'exempt', closesOnSave: true });
}

/** Once a new quote is saved, its own page replaces the one in which it was typed. */
export function createNewQuoteHandlers(navigation: Navigation): NewQuoteHandlers {
  return {
    onOpenGuide: (categoryId) => openGuide(navigation, categoryId),
    onSaved: (quoteId) => navigation.replace('Quote', { quoteId }),
    onScenarioCreated({ baseQuoteId, scenarioId }) {
      navigation.replace('Quote', { quoteId: baseQuoteId });
      navigation.push('Quote', { quoteId: scenarioId });
    },
  };
}

/** Leaves no base quote's page between the calculator and the page that opened it from a picker. */
export function createPickerQuoteHandlers(navigation: Navigation): NewQuoteHandlers {
  return {
    ...createNewQuoteHandlers(navigation),
    onSaved: () => navigation.goBack(),
    onScenarioCreated: ({ scenarioId }) => navigation.replace('Quote', { quoteId: scenarioId }),
  };
}
