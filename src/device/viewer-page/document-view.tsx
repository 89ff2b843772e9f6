import { useEffect, useImperativeHandle, useRef, useState, type Ref } from 'react';
import type { DeviceViews, Files, ViewerHandle } from '../types';
import type { FromPage, PageFailure, ToPage, Zoom } from './protocol';

/** `unreadable`: the file has gone from the phone. `crashed`: the system ended the WebView. */
export type DocumentFailure = PageFailure | 'unreadable' | 'crashed';

export type DocumentState =
  | { status: 'loading' }
  | { status: 'showing'; page: number; pages: number }
  | { status: 'failed'; code: DocumentFailure };

export interface DocumentViewHandle {
  zoom(zoom: Zoom): void;
}

interface DocumentViewProps {
  Viewer: DeviceViews['Viewer'];
  files: Pick<Files, 'readBase64'>;
  name: string;
  mime: string;
  bytes: number;
  label: string;
  onState(state: DocumentState): void;
  ref?: Ref<DocumentViewHandle>;
}

/** Shows a PDF or an image from the phone's own files. The screen around it supplies all words. */
export function DocumentView(props: DocumentViewProps) {
  const { Viewer, files, name, mime, bytes, label, onState, ref } = props;
  const viewer = useRef<ViewerHandle>(null);
  const [html, setHtml] = useState<string>();

  // The page is several megabytes, so it stays unread until a document is opened.
  useEffect(() => {
    void import('./page.generated.json').then((page) => setHtml(page.html));
  }, []);

  useImperativeHandle(ref, () => ({
    zoom: (zoom) => send(viewer.current, { type: 'zoom', zoom }),
  }));

  function receive(message: FromPage) {
    const asker = viewer.current;
    switch (message.type) {
      case 'ready':
        onState({ status: 'loading' });
        return send(asker, { type: 'open', mime, bytes });
      case 'read':
        return void files.readBase64(name, message.offset, message.length).then(
          (base64) => send(asker, { type: 'chunk', base64 }),
          () => onState({ status: 'failed', code: 'unreadable' }),
        );
      case 'showing':
        return onState({ status: 'showing', page: message.page, pages: message.pages });
      case 'failed':
        return onState({ status: 'failed', code: message.code });
    }
  }

  if (!html) return null;
  return (
    <Viewer
      key={name}
      ref={viewer}
      html={html}
      label={label}
      onMessage={(text) => receive(JSON.parse(text) as FromPage)}
      onCrash={() => onState({ status: 'failed', code: 'crashed' })}
    />
  );
}

function send(viewer: ViewerHandle | null, message: ToPage) {
  viewer?.postMessage(JSON.stringify(message));
}
