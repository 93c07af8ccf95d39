import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { CategoryId } from '../features/import-guide/categories';
import type { QuoteEditorProps } from '../features/quotes/components/editor/QuoteEditor';
import type { RouteParamList } from './routes';

type Navigation = Pick<NativeStackNavigationProp<RouteParamList>, 'navigate' | 'push' | 'replace'>;

export function openGuide(navigation: Navigation, categoryId?: CategoryId): void {
  if (categoryId) navigation.navigate('GuideCategory', { categoryId });
  else navigation.navigate('ImportGuide');
}

/** Opens the calculator above a page with an empty quote picker. That page keeps its input. */
export function openCalculatorFromPicker(navigation: Navigation): void {
  navigation.navigate('Calculator', { route: 'exempt', closesOnSave: true });
}

/** Once a new quote is saved, its own page replaces the one in which it was typed. */
export function createNewQuoteHandlers(
  navigation: Navigation,
): Pick<QuoteEditorProps, 'onOpenGuide' | 'onSaved' | 'onScenarioCreated'> {
  return {
    onOpenGuide: (categoryId) => openGuide(navigation, categoryId),
    onSaved: (quoteId) => navigation.replace('Quote', { quoteId }),
    onScenarioCreated({ baseQuoteId, scenarioId }) {
      navigation.replace('Quote', { quoteId: baseQuoteId });
      navigation.push('Quote', { quoteId: scenarioId });
    },
  };
}
