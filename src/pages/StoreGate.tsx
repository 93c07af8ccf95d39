import { Fragment, type ReactNode } from 'react';
import { useSelector } from 'react-redux';

import { EmailForm } from '../features/auth/components/EmailForm';
import { selectSession } from '../features/auth/sessionSlice';
import { PendingScreen } from '../features/storefront/components/PendingScreen';
import { StoreForm } from '../features/storefront/components/store-form/StoreForm';
import type { Storefront } from '../features/storefront/store';
import { useStorefront } from '../features/storefront/useStorefront';
import { openCodePage, useSignInOnExpiry, type SignInNavigation } from './signInNavigation';

interface StoreGateProps {
  navigation: SignInNavigation;
  children: (storefront: Storefront) => ReactNode;
}

/**
 * The body of a page that needs a store: it first shows sign-in and setup, if they are missing.
 * Its content stays mounted through an expired session, unless another account signs in.
 */
export function StoreGate({ navigation, children }: StoreGateProps) {
  const { status } = useSelector(selectSession);
  const { storefront, error, refetch } = useStorefront();
  useSignInOnExpiry(navigation, { isEnabled: storefront !== undefined });

  if (storefront) return <Fragment key={storefront.store.id}>{children(storefront)}</Fragment>;
  if (storefront === null) return <StoreForm />;
  if (status === 'signedIn') return <PendingScreen error={error} onRetry={refetch} />;
  return <EmailForm onCodeSent={(sentCode) => openCodePage(navigation, sentCode)} />;
}
