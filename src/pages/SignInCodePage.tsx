import { CodeForm } from '../features/auth/components/CodeForm';
import type { PageProps } from './routes';

export function SignInCodePage({ navigation, route: { params } }: PageProps<'SignInCode'>) {
  /** Returns to the page that needed the session. StoreGate asks for the email in that page itself. */
  function closeSignIn(): void {
    if (!navigation.isFocused()) return;
    const isAboveSignInPage = navigation.getState().routes.at(-2)?.name === 'SignIn';
    navigation.pop(isAboveSignInPage ? 2 : 1);
  }

  return <CodeForm {...params} onSignedIn={closeSignIn} />;
}
