import { PDF, type PageFailure } from '../protocol';
import { onAppMessage, tellApp } from './bridge';
import { openImage } from './image-source';
import { showPages } from './pages';
import { openPdf } from './pdf-source';
import { enableZoom } from './zoom';

function failureOf(error: unknown): PageFailure {
  // pdf.js wraps a file's faults in its own errors, so these mean that the WebView lacks something.
  if (error instanceof TypeError || error instanceof ReferenceError) return 'unsupported';
  return error instanceof Error && error.name === 'PasswordException' ? 'password' : 'damaged';
}

const fail = (error: unknown) => tellApp({ type: 'failed', code: failureOf(error) });

const scroller = document.body.appendChild(document.createElement('main'));
const column = scroller.appendChild(document.createElement('article'));
const applyZoom = enableZoom(scroller, column);

onAppMessage('zoom', ({ zoom }) => applyZoom(zoom));
onAppMessage('open', ({ mime, bytes }) => {
  const opening = mime === PDF ? openPdf(bytes) : openImage(bytes);
  opening.then((source) => showPages(source, scroller, column, fail)).catch(fail);
});

// Until now, an error meant that this WebView can't run the script.
window.onerror = null;
tellApp({ type: 'ready' });
