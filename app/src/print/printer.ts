export interface PrintJob {
  /** The file's name, without an extension. */
  name: string;
  html: string;
  /** The paper, in points. */
  width: number;
  height: number;
}

export interface Printer {
  /** Opens the system's print dialog. Closing it is no failure. */
  print(job: PrintJob): Promise<void>;
  /** Opens the share sheet. */
  sharePdf(job: PrintJob): Promise<void>;
}
