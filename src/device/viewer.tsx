import { useImperativeHandle, useRef } from 'react';
import { WebView } from 'react-native-webview';
import type { ViewerProps } from './types';

// An address outside this list would be opened in the browser without asking the handler below.
const EVERY_ORIGIN = ['*'];

export function Viewer({ html, label, onMessage, onCrash, ref }: ViewerProps) {
  const webView = useRef<WebView>(null);

  useImperativeHandle(ref, () => ({
    postMessage: (message) => webView.current?.postMessage(message),
  }));

  return (
    <WebView
      ref={webView}
      accessibilityLabel={label}
      style={{ backgroundColor: 'transparent' }}
      source={{ html }}
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onRenderProcessGone={onCrash}
      onContentProcessDidTerminate={onCrash}
      allowsLinkPreview={false}
      setBuiltInZoomControls={false}
      bounces={false}
      overScrollMode="never"
    />
  );
}
