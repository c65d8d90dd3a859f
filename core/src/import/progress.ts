/** Hears a fraction from 0 to 1. Reading waits for it, and ends with its error if it throws. */
export type OnProgress = (fraction: number) => void | Promise<void>;

const STAGE_ENDS = { text: 0.25, marks: 0.85, habits: 1 };

/** Work is counted in rows, or in what takes about as long. */
const WORK_PER_REPORT = 2000;
export const BYTES_PER_WORK = 32;

/** Cuts long work into slices, between which the screen can draw. */
export class Progress {
  private readonly report: OnProgress | undefined;
  private fraction = 0;
  private stageEnd = 0;
  private step = 0;
  private unreported = 0;

  constructor(report: OnProgress | undefined) {
    this.report = report;
  }

  /** `work` is an estimate: the fraction waits at the stage's end if there is more. */
  begin(stage: keyof typeof STAGE_ENDS, work: number): void {
    this.stageEnd = STAGE_ENDS[stage];
    this.step = (this.stageEnd - this.fraction) / Math.max(work, 1);
  }

  async spend(work: number): Promise<void> {
    this.fraction = Math.min(this.stageEnd, this.fraction + work * this.step);
    this.unreported += work;
    if (this.unreported < WORK_PER_REPORT) return;
    this.unreported = 0;
    await this.report?.(this.fraction);
  }

  async each<Item>(items: readonly Item[], visit: (item: Item) => void, work = 1): Promise<void> {
    const size = Math.ceil(WORK_PER_REPORT / Math.max(work, 1));
    for (let from = 0; from < items.length; from += size) {
      const slice = items.slice(from, from + size);
      slice.forEach((item) => visit(item));
      await this.spend(slice.length * work);
    }
  }
}
