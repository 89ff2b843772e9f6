import { useEffect, useImperativeHandle, useRef } from 'react';
import type { ViewerProps } from '~/device/types';

// Placed ahead of the page's own policy, which would refuse it. A WebView's bridge is exempt too.
const BRIDGE =
  '<script>window.ReactNativeWebView = { postMessage: (text) => parent.postMessage(text, "*") }</script>';

export function Viewer({ html, label, onMessage, ref }: ViewerProps) {
  const frame = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(ref, () => ({
    postMessage: (message) => frame.current?.contentWindow?.postMessage(message, '*'),
  }));

  useEffect(() => {
    const receive = (event: MessageEvent<string>) => {
      if (event.source === frame.current?.contentWindow) onMessage(event.data);
    };
    window.addEventListener('message', receive);
    return () => window.removeEventListener('message', receive);
  }, [onMessage]);

  return (
    <iframe
      ref={frame}
      title={label}
      sandbox="allow-scripts"
      srcDoc={html.replace('<head>', `<head>${BRIDGE}`)}
      style={{ flex: 1, width: '100%', border: 0 }}
    />
  );
}
