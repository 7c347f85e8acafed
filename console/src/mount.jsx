import '@mantine/core/styles.layer.css';
import '@mantine/notifications/styles.layer.css';
import './theme/global.css';
import { MantineProvider } from '@mantine/core';
import { Notifications } from '@mantine/notifications';
import { QueryClientProvider } from '@tanstack/react-query';
import { setNonce } from 'get-nonce';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { queryClient } from './api/queryClient.js';
import { startI18n } from './i18n/index.js';
import { cssVariables, theme } from './theme/theme.js';

/** Draws a page inside the providers; `text` is its i18next namespaces. */
export const mount = (page, text) => {
  // Mantine and its scroll lock write <style> tags, which need the nonce.
  const { nonce } = document.querySelector('meta[property=csp-nonce]');
  setNonce(nonce);
  startI18n(text);

  createRoot(document.getElementById('root')).render(
    <StrictMode>
      <MantineProvider
        theme={theme}
        cssVariablesResolver={cssVariables}
        forceColorScheme="light"
        getStyleNonce={() => nonce}
      >
        {/* Clear of a list's Next button, and under any dialog. */}
        <Notifications position="bottom-center" zIndex={150} limit={3} />
        <QueryClientProvider client={queryClient}>{page}</QueryClientProvider>
      </MantineProvider>
    </StrictMode>,
  );
};
