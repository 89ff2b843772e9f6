import './console.css';
import { QueryClientProvider } from '@tanstack/react-query';
import { CONSOLE_PATH } from '@toeboard/domain/admin';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { createBrowserRouter } from 'react-router';
import { RouterProvider } from 'react-router/dom';
import { queryClient } from './api/query-client';
import { formatCount } from './lib/format';
import { i18n } from './lib/i18n';
import { configureValidation } from './lib/validation';
import { restorePreferences } from './preferences/preferences';
import { routes } from './routes';
import { ToastHost } from './ui/toast';

void i18n.init();
// i18next's own keeps a formatter for every set of values that it is ever given.
i18n.services.formatter?.add('number', formatCount);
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
