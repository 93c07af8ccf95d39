import { screen } from '@testing-library/react-native';

import { openTab, pressButton, typeInField } from './controls';

/** Creates the first alert, for a dollar at or below threshold. */
export async function createFirstAlert(threshold: string) {
  await openTab('Rate');
  await typeInField('Alert rate', threshold);
  await pressButton('Create alert');
  await screen.findByRole('switch');
}
