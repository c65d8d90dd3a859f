import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import type { Printer, PrintJob } from '../print/printer';
import { files } from './files';

async function pdfOf({ html, width, height }: PrintJob): Promise<File> {
  // Android would otherwise apply the phone's text size to the paper.
  const { uri } = await printToFileAsync({ html, width, height, textZoom: 100 });
  return new File(uri);
}

/** iOS reports a print dialog that was closed as a failure. */
function wasCancelled(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

export const printer: Printer = {
  async print(job) {
    const { uri } = await pdfOf(job);
    await printAsync({ uri }).catch((error: unknown) => {
      if (!wasCancelled(error)) throw error;
    });
  },

  async sharePdf(job) {
    const pdf = await pdfOf(job);
    const content = await pdf.bytes();
    pdf.delete();
    await files.share({ name: `${job.name}.pdf`, mimeType: 'application/pdf', content });
  },
};
