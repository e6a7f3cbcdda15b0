import type { Files } from '@clicker/phone/src/device/device';

export const browserFiles: Files = {
  async pick(maxBytes) {
    const file = await chooseFile();
    if (!file) return { outcome: 'cancelled' };
    if (file.size > maxBytes) return { outcome: 'tooLarge' };
    return { outcome: 'picked', name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
  },
};

/** Opens the browser's file dialog. Null if the user closes it. */
export function chooseFile(accept = ''): Promise<File | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = accept;
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}
