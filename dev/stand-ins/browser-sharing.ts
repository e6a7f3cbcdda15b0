import type { Sharing } from '@clicker/phone/src/device/device';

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
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob(parts));
      link.download = fileName;
      link.click();
    },

    eraseFiles() {
      // The browser's downloads are the only copies.
    },
  };
}
