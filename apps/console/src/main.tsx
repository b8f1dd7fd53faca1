import '@fontsource-variable/montserrat/index.css';
import '@mantine/core/styles.layer.css';
import '@mantine/notifications/styles.layer.css';
import './theme/global.css';
import './theme/print.css';
import { MantineProvider } from '@mantine/core';
import { Notifications } from '@mantine/notifications';
import { QueryClientProvider } from '@tanstack/react-query';
import { setNonce } from 'get-nonce';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { createBrowserRouter } from 'react-router';
import { RouterProvider } from 'react-router/dom';
import { z } from 'zod';
import { bootstrapQuery } from './api/bootstrap';
import { createQueryClient } from './api/queryClient';
import { sessionQuery } from './api/session';
import { routes } from './routes';
import { I18nProvider } from './shell/I18nProvider';
import { suppressRepeatedActivations } from './shell/repeatedActivations';
import { resolveCssVariables, theme } from './theme/theme';

// The content security policy forbids eval, and allows a style element only with this nonce.
z.config({ jitless: true });
const styleNonce = document.querySelector<HTMLElement>('meta[property=csp-nonce]')?.nonce ?? '';
setNonce(styleNonce);

suppressRepeatedActivations();

// Both calls run while the router is still loading the page's scripts.
const queryClient = createQueryClient();
void queryClient.prefetchQuery(sessionQuery).then(async () => {
  if (queryClient.getQueryData(sessionQuery.queryKey))
    await queryClient.prefetchQuery(bootstrapQuery);
});

const rootElement = document.getElementById('root');
if (!rootElement) throw new Error('index.html must contain an element with id "root"');

createRoot(rootElement).render(
  <StrictMode>
    <MantineProvider
      theme={theme}
      cssVariablesResolver={resolveCssVariables}
      getStyleNonce={() => styleNonce}
      forceColorScheme="light"
    >
      <QueryClientProvider client={queryClient}>
        <I18nProvider>
          <Notifications position="top-center" limit={3} />
          <RouterProvider router={createBrowserRouter(routes, { basename: '/console' })} />
        </I18nProvider>
      </QueryClientProvider>
    </MantineProvider>
  </StrictMode>,
);
