import type { Files } from '@crews/app/src/ports';
import { getDocumentAsync } from 'expo-document-picker';

/** A download stands in for the share sheet. */
export const files: Files = {
  async share({ name, mimeType, content }) {
    const link = document.createElement('a');
    link.download = name;
    link.href = URL.createObjectURL(new Blob([content.slice()], { type: mimeType }));
    link.click();
    URL.revokeObjectURL(link.href);
  },
  pick: async () => (await getDocumentAsync({ base64: false })).assets?.[0]?.file ?? null,
};
