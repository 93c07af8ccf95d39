import { EmailForm } from '../features/auth/components/EmailForm';
import type { PageProps } from './routes';
import { openCodePage } from './signInNavigation';

export function SignInPage({ navigation }: PageProps<'SignIn'>) {
  return <EmailForm onCodeSent={(sentCode) => openCodePage(navigation, sentCode)} />;
}
