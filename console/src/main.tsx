import './console.css';
import { QueryClientProvider } from '@tanstack/react-query';
import { CONSOLE_PATH } from '@toeboard/domain/admin';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { createBrowserRouter } from 'react-router';
import { RouterProvider } from 'react-router/dom';
import { queryClient } from './api/query-client';
import { i18n } from './lib/i18n';
import { configureValidation } from './lib/validation';
import { restorePreferences } from './preferences/preferences';
import { routes } from './routes';
import { ToastHost } from './ui/toast';

void i18n.init();
configureValidation();

const router = createBrowserRouter(routes, { basename: CONSOLE_PATH });

void restorePreferences().then(() =>
  createRoot(document.getElementById('root')!).render(
    <StrictMode>
      <QueryClientProvider client={queryClient}>
        <RouterProvider router={router} />
        <ToastHost />
      </QueryClientProvider>
    </StrictMode>,
  ),
);
