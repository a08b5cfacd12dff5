import {observer} from 'mobx-react-lite';
import {getEnv} from 'mobx-state-tree';
import {I18nextProvider} from 'react-i18next';
import {ThemeProvider} from 'styled-components/native';
import {dayTheme, nightTheme} from '../theme/tokens';
import {StoreContext, SurfaceIdContext} from './context';
import {ErrorBoundary} from './error_boundary';
import {SurfaceError} from './surface_error';

/** Wraps `Component` in the providers and the error boundary of a React root. */
export function createSurface(store, Component, getSurfaceId) {
  return observer(function Surface({noteId}) {
    return (
      <StoreContext value={store}>
        <SurfaceIdContext value={getSurfaceId(noteId)}>
          <I18nextProvider i18n={getEnv(store).i18n}>
            <ThemeProvider
              theme={store.settings.isNightMode ? nightTheme : dayTheme}>
              <ErrorBoundary Fallback={SurfaceError}>
                <Component noteId={noteId} />
              </ErrorBoundary>
            </ThemeProvider>
          </I18nextProvider>
        </SurfaceIdContext>
      </StoreContext>
    );
  });
}
