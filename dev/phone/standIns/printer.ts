import type { Printer } from '@crews/app/src/print/printer';
import { files } from './files';

/** A page can make a PDF only through the browser's print dialog, so sharing hands over the HTML. */
export const printer: Printer = {
  async print({ html }) {
    document.getElementById('printed')?.remove();
    const frame = Object.assign(document.createElement('iframe'), { id: 'printed', srcdoc: html });
    frame.style.cssText = 'position: fixed; visibility: hidden';
    frame.onload = () => frame.contentWindow?.print();
    document.body.append(frame);
  },
  sharePdf: ({ name, html }) =>
    files.share({ name: `${name}.html`, mimeType: 'text/html', content: html }),
};
