import { ProductEditor } from '../features/storefront/components/product-editor/ProductEditor';
import { openCalculatorFromPicker } from './quoteNavigation';
import type { PageProps } from './routes';
import { StoreGate } from './StoreGate';

export function ProductEditorPage({ navigation, route: { params } }: PageProps<'ProductEditor'>) {
  return (
    <StoreGate navigation={navigation}>
      {({ products }) => (
        <ProductEditor
          {...params}
          products={products}
          onStartCalculation={() => openCalculatorFromPicker(navigation)}
          onBack={() => navigation.goBack()}
        />
      )}
    </StoreGate>
  );
}
