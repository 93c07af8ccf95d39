import { Calculator } from '../features/calculator/components/Calculator';
import { NEW_QUOTE_DRAFT_KEY } from '../features/calculator/draft/draftsSlice';
import type { PageProps } from './routes';

export function CalculatorPage({ navigation, route: { params } }: PageProps<'Calculator'>) {
  return (
    <Calculator
      draftKey={NEW_QUOTE_DRAFT_KEY}
      route={params.route}
      onRouteChange={(route) => navigation.setParams({ route })}
      onOpenGuide={(categoryId) =>
        categoryId
          ? navigation.navigate('GuideCategory', { categoryId })
          : navigation.navigate('ImportGuide')
      }
      onSave={() => undefined}
    />
  );
}
