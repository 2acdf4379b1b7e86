import type { Sharing } from '@dewprint/app/services/index.ts';
import { showSystemDialog } from './systemDialog.ts';

export const sharing: Sharing = {
  async text(text) {
    await showSystemDialog('Share', text);
  },
  file({ name, mimeType, content }) {
    const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    return Promise.resolve();
  },
};
