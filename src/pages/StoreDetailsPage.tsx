import { StoreForm } from '../features/storefront/components/store-form/StoreForm';
import type { PageProps } from './routes';
import { StoreGate } from './StoreGate';

export function StoreDetailsPage({ navigation }: PageProps<'StoreDetails'>) {
  return (
    <StoreGate navigation={navigation}>{({ store }) => <StoreForm store={store} />}</StoreGate>
  );
}
