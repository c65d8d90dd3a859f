import { Unzip, UnzipInflate, unzipSync } from 'fflate';
import { BYTES_PER_WORK, type Progress } from '../progress';
import { checkLimit, refuse } from '../refusals';

/** Small, because a slice can unpack to a thousand times its size before anyone counts. */
const SLICE = 8 * 1024;

function unlessDamaged(work: () => void): void {
  try {
    work();
  } catch {
    refuse({ code: 'damagedZip' });
  }
}

/** The unpacked size of each file, as the zip's directory states it. */
export function listZip(bytes: Uint8Array): Map<string, number> {
  const sizes = new Map<string, number>();
  unlessDamaged(() =>
    unzipSync(bytes, {
      filter: ({ name, originalSize }) => {
        sizes.set(name, originalSize);
        return false;
      },
    }),
  );
  return sizes;
}

/** Unpacks the files of `sizes`, and stops at the first byte that the directory did not promise. */
export async function unzip(
  bytes: Uint8Array,
  sizes: ReadonlyMap<string, number>,
  progress: Progress,
): Promise<Map<string, Uint8Array>> {
  const total = [...sizes.values()].reduce((sum, size) => sum + size, 0);
  checkLimit('tooManyUnpackedBytes', total);
  progress.begin('text', total / BYTES_PER_WORK);

  const files = new Map<string, Uint8Array>();
  let unpacked = 0;
  const stream = new Unzip((file) => {
    const size = sizes.get(file.name);
    if (size === undefined || files.has(file.name)) return;
    const content = new Uint8Array(size);
    let filled = 0;
    files.set(file.name, content);
    file.ondata = (error, chunk) => {
      if (error) throw error;
      content.set(chunk, filled);
      filled += chunk.length;
      unpacked += chunk.length;
    };
    file.start();
  });
  stream.register(UnzipInflate);

  for (let from = 0; from < bytes.length; from += SLICE) {
    const before = unpacked;
    const to = from + SLICE;
    unlessDamaged(() => stream.push(bytes.subarray(from, to), to >= bytes.length));
    await progress.spend(Math.max(SLICE, unpacked - before) / BYTES_PER_WORK);
  }
  if (unpacked !== total) refuse({ code: 'damagedZip' });
  return files;
}
