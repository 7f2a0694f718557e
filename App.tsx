import { type ReactNode, useMemo } from 'react';
import { StatusBar } from 'react-native';

import { I18nextProvider } from 'react-i18next';
import { PaperProvider } from 'react-native-paper';
import { useUnistyles } from 'react-native-unistyles';

import { ErrorBoundary } from '@components';
import i18next from '@config/i18n';
import { paperThemeOf } from '@config/paperTheme';
import { hideSplash } from '@libs/splash';
import { Routes } from '@routes/Routes';
import type { Phone } from '@store/phone';
import { StoreProvider } from '@store/StoreProvider';

type AppProps = {
  /** Stands in for this device's own store. */
  phone?: Phone;
};

export const App = ({ phone }: AppProps): ReactNode => {
  const { theme } = useUnistyles();
  const paperTheme = useMemo(() => paperThemeOf(theme), [theme]);

  return (
    <I18nextProvider i18n={i18next}>
      <PaperProvider theme={paperTheme}>
        <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
        <ErrorBoundary onError={hideSplash}>
          <StoreProvider phone={phone}>
            <Routes />
          </StoreProvider>
        </ErrorBoundary>
      </PaperProvider>
    </I18nextProvider>
  );
};
