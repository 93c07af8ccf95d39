import { screen } from '@testing-library/react-native';

import { TEST_SIGN_IN_CODE } from '../../../dev/storefront/testLogin';
import { createApiError } from '../../fakes/createApiError';
import { pressButton, typeInField } from '../../steps/controls';
import {
  holdNextResponse,
  renderStoreTab,
  requestCode,
  SELLER_EMAIL,
  signIn,
} from '../../steps/store';
import { advanceTimers } from '../../steps/timers';

async function renderEmailForm() {
  const app = await renderStoreTab();
  await pressButton('Create my store');
  return app;
}

it('continues from sign-in to the setup', async () => {
  const { services } = await renderEmailForm();

  await signIn();

  expect(await screen.findByLabelText('Store name')).toBeOnTheScreen();
  expect(services.tokenStorage.value).not.toBeNull();
});

it('shows an invalid email at its field', async () => {
  await renderEmailForm();

  await requestCode('ventas@example');

  expect(await screen.findByRole('alert')).toHaveTextContent(/^Enter an email like/);
});

it('keeps the email when the server is unreachable', async () => {
  const { api } = await renderEmailForm();
  jest.spyOn(api, 'requestSignInCode').mockRejectedValue(createApiError('network'));

  await requestCode();

  expect(await screen.findByRole('alert')).toHaveTextContent(/^We couldn’t connect/);
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(SELLER_EMAIL);
});

it('sends one request for a code that is pasted twice and then submitted', async () => {
  const { api } = await renderEmailForm();
  const { spy, releaseResponse } = holdNextResponse(api, 'verifySignInCode');
  await requestCode(' Ventas@Example.com ');

  await typeInField('6-digit code', TEST_SIGN_IN_CODE.replace(/^.../, '$& '));
  await typeInField('6-digit code', TEST_SIGN_IN_CODE);
  await pressButton('Sign in');
  await releaseResponse();

  await screen.findByLabelText('Store name');
  expect(spy.mock.calls).toEqual([[SELLER_EMAIL, TEST_SIGN_IN_CODE]]);
});

it('keeps a wrong code for correction', async () => {
  await renderEmailForm();
  await requestCode();

  await typeInField('6-digit code', '090909');

  expect(await screen.findByRole('alert')).toHaveTextContent(/^The code is wrong/);
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('090909');
});

it('does not offer to submit a rejected code again', async () => {
  await renderEmailForm();
  await requestCode();

  await typeInField('6-digit code', '090909');

  await screen.findByRole('alert');
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
});

it('counts the time spent in the background toward the resend delay', async () => {
  const { services } = await renderEmailForm();
  await requestCode();
  await screen.findByText('You can request another in 1:00');

  services.clock.advanceTime(17_000);
  await advanceTimers(1000);

  expect(screen.getByText('You can request another in 0:42')).toBeOnTheScreen();
});

it('restarts the countdown after sending another code', async () => {
  const { api } = await renderEmailForm();
  const requestSignInCode = jest.spyOn(api, 'requestSignInCode');
  await requestCode();
  await screen.findByLabelText('6-digit code');
  await advanceTimers(60_000);

  await pressButton('Send another code');

  expect(await screen.findByText('You can request another in 1:00')).toBeOnTheScreen();
  expect(requestSignInCode).toHaveBeenCalledTimes(2);
});

it('asks for the code that was just sent when a second request is too early', async () => {
  const { api } = await renderEmailForm();
  jest
    .spyOn(api, 'requestSignInCode')
    .mockRejectedValue(createApiError('rate_limited', { retryAfterSeconds: 42 }));

  await requestCode();

  expect(await screen.findByText('You can request another in 0:42')).toBeOnTheScreen();
});

it('says how long the daily limit of codes lasts', async () => {
  const { api } = await renderEmailForm();
  jest
    .spyOn(api, 'requestSignInCode')
    .mockRejectedValue(createApiError('rate_limited', { retryAfterSeconds: 10_000 }));

  await requestCode();

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Too many attempts. Try again in 3 h.',
  );
});
