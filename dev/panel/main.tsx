import { createRoot } from 'react-dom/client';
import { PANEL_PATH } from '../web/addresses';
import { Inbox } from './inbox';
import { Workbench } from './workbench';

createRoot(document.querySelector('main')!).render(
  window.location.pathname === PANEL_PATH ? <Workbench /> : <Inbox />,
);
