import {type ReactElement, useEffect, useState} from 'react';

import type {FakeShareSheet, SharedItem} from '../../../fakes/FakeShareSheet';
import {SystemDialog} from './SystemDialog';

/** Stands in for the share sheet and the browser: shows text, opens links and downloads files. */
export function ShareDialog({shareSheet}: {shareSheet: FakeShareSheet}): ReactElement | null {
  const [item, setItem] = useState<SharedItem | null>(null);
  useEffect(() => shareSheet.shares.subscribe(setItem), [shareSheet]);

  if (!item) {
    return null;
  }
  const doneButton = <button onClick={() => setItem(null)}>Done</button>;
  if (item.type === 'file') {
    const fileName = item.path.slice(item.path.lastIndexOf('/') + 1);
    const file = new File([new Uint8Array(item.bytes)], fileName, {type: item.mimeType});
    return (
      <SystemDialog title="Share" message={fileName}>
        {doneButton}
        <button onClick={() => downloadFile(file)}>Download</button>
      </SystemDialog>
    );
  }
  const text = item.type === 'text' ? item.text : item.url;
  const url = /https?:\/\/\S+/.exec(text)?.[0];
  return (
    <SystemDialog title={item.type === 'text' ? 'Share' : 'Open in another app'} message={text}>
      {doneButton}
      {url && (
        <a href={url} target="_blank" rel="noreferrer">
          Open link
        </a>
      )}
    </SystemDialog>
  );
}

function downloadFile(file: File): void {
  const url = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), {href: url, download: file.name}).click();
  URL.revokeObjectURL(url);
}
