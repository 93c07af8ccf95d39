import { ThemeProvider } from '@shopify/restyle';
import { render, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { lightTheme } from '../theme/theme';
import { MaxFontScaleContext } from './fontScale';
import { Text } from './Text';

function renderWithTheme(children: ReactNode) {
  return render(<ThemeProvider theme={lightTheme}>{children}</ThemeProvider>);
}

it('does not limit the font scale of body text', async () => {
  await renderWithTheme(<Text>Flete</Text>);

  expect(screen.getByText('Flete').props.maxFontSizeMultiplier).toBeUndefined();
});

it('limits the font scale of a title', async () => {
  await renderWithTheme(<Text variant="title">Flete</Text>);

  expect(screen.getByText('Flete')).toHaveProp('maxFontSizeMultiplier', 1.4);
});

it('limits the font scale to the value of MaxFontScaleContext', async () => {
  await renderWithTheme(
    <MaxFontScaleContext value={1.2}>
      <Text>Flete</Text>
    </MaxFontScaleContext>,
  );

  expect(screen.getByText('Flete')).toHaveProp('maxFontSizeMultiplier', 1.2);
});

it('keeps an amount in a sentence on one line', async () => {
  await renderWithTheme(<Text>Ahorras S/ 3.45</Text>);

  expect(screen.getByText('Ahorras S/ 3.45')).toHaveProp('children', 'Ahorras S/\u00a03.45');
});
