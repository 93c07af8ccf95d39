import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { SentCode } from '../features/auth/components/EmailForm';
import { useSessionRejection } from '../features/auth/useSessionRejection';
import type { RouteParamList } from './routes';

export type SignInNavigation = Pick<
  NativeStackNavigationProp<RouteParamList>,
  'navigate' | 'isFocused'
>;

export function openCodePage(navigation: SignInNavigation, sentCode: SentCode): void {
  // The user can leave during a slow request.
  if (navigation.isFocused()) navigation.navigate('SignInCode', sentCode);
}

/** Opens sign-in above the page, which stays mounted with everything that was typed in it. */
export function useSignInOnExpiry(navigation: SignInNavigation, { isEnabled = true } = {}): void {
  useSessionRejection(() => {
    if (isEnabled && navigation.isFocused()) navigation.navigate('SignIn');
  });
}
