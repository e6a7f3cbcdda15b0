import type { Sharing } from '@clicker/phone/src/device/device';
import { captureRef } from 'react-native-view-shot';

/** A browser has no share sheet: text is copied, a page opens to be printed, and a file downloads. */
export function browserSharing(notify: (message: string) => void): Sharing {
  return {
    async shareText(message) {
      await navigator.clipboard.writeText(message);
      notify('Copied');
    },

    sharePdf(_fileName, html) {
      window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
      return Promise.resolve();
    },

    async shareFile(fileName, write) {
      const parts: string[] = [];
      await write((text) => parts.push(text));
      download(fileName, URL.createObjectURL(new Blob(parts)));
    },

    async shareView(fileName, view) {
      download(fileName, await captureRef(view, { result: 'data-uri' }));
    },

    eraseFiles() {
      // The browser's downloads are the only copies.
    },
  };
}

function download(fileName: string, url: string): void {
  const link = document.createElement('a');
  link.href = url;
  link.download = fileName;
  link.click();
}
