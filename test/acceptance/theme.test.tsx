import { screen } from '@testing-library/react-native';

import { darkColors } from '../../src/theme/colors';
import { renderApp } from '../renderApp';
import { chooseOption, openTab } from '../steps/controls';

it('acceptance check 12: renders every tab dark after a restart', async () => {
  const { restartApp } = await renderApp();
  await openTab('More');
  await chooseOption('Dark');

  await restartApp();

  for (const name of ['Calculate', 'Track', 'Rate', 'Store', 'More']) {
    await openTab(name);
    expect(await screen.findByRole('heading', { name })).toHaveStyle({ color: darkColors.text });
    expect(screen.getByRole('tab', { name }).parent).toHaveStyle({
      backgroundColor: darkColors.surface,
    });
  }
});
