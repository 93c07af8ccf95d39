import type { Catalog } from '../Catalog';
import type { auth as source } from '../es/auth';

export const auth: Catalog<typeof source> = {
  signIn: 'Sign in',
  email: {
    title: 'Sign in with your email',
    message: 'It’s all you need to have your store. We’ll send you a code, with no password.',
    label: 'Email',
    invalid: 'Enter an email like name@example.com.',
    submit: 'Send code',
    privacy:
      'If this is your first time, we’ll create your account. Your email doesn’t appear in your store.',
  },
  code: {
    title: 'Check your email',
    message: 'We sent a 6-digit code to {{email}}. It expires in 10 minutes.',
    label: '6-digit code',
    resendIn: 'You can request another in {{time}}',
    resend: 'Send another code',
    resending: 'Sending…',
    resent: 'We sent you a new code',
    help: 'Nothing yet? Look in your spam, or go back to correct your address.',
  },
  expired: {
    title: 'Your session has expired',
    message: 'Sign in again with the same email and carry on where you left off.',
  },
  rateLimited: {
    minutes: 'Too many attempts. Try again in {{minutes}} min.',
    hours: 'Too many attempts. Try again in {{hours}} h.',
  },
};
