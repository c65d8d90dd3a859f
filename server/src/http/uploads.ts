import { randomUUID } from 'node:crypto';
import { open, unlink, type FileHandle } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PHOTO, Refusal } from '@crews/contract';
import pLimit from 'p-limit';
import { asStorageOutage } from '../features/photos/files';

const AT_ONCE = { arriving: 128, perAccount: 4, inMemory: 4 };

/** A file with no name, so that an upload's location tags outlast neither its request nor a crash. */
async function withScratchFile<Result>(work: (file: FileHandle) => Promise<Result>) {
  const path = join(tmpdir(), `crews-${randomUUID()}`);
  const file = await open(path, 'wx+', 0o600).catch(asStorageOutage);
  try {
    await unlink(path);
    return await work(file);
  } finally {
    await file.close();
  }
}

/** Gives the number of bytes. */
async function receive(request: IncomingMessage, file: FileHandle): Promise<number> {
  const chunks: AsyncIterable<Buffer> = request.iterator({ destroyOnReturn: false });
  let length = 0;
  try {
    for await (const chunk of chunks) {
      length += chunk.length;
      if (length > PHOTO.maxBytes) throw new Refusal('tooLarge');
      await file.appendFile(chunk).catch(asStorageOutage);
    }
  } catch (error) {
    // The rest is discarded, so that the sender gets as far as reading the refusal.
    request.resume();
    throw request.errored ? new Refusal('invalidRequest') : error;
  }
  return length;
}

/** Uploads wait on disk for their turn, so memory grows with neither their number nor their pace. */
export function createUploadReader() {
  const uploaders: string[] = [];
  const inTurn = pLimit(AT_ONCE.inMemory);

  return async function withJpeg<Result>(
    request: IncomingMessage,
    userId: string,
    work: (jpeg: Buffer) => Promise<Result>,
  ): Promise<Result> {
    if (request.headers['content-type'] !== 'image/jpeg') throw new Refusal('photoInvalid');
    if (Number(request.headers['content-length']) > PHOTO.maxBytes) throw new Refusal('tooLarge');
    const own = uploaders.filter((id) => id === userId);
    if (uploaders.length >= AT_ONCE.arriving || own.length >= AT_ONCE.perAccount) {
      throw new Refusal('rateLimited', { retryAfterMs: 2000 });
    }

    uploaders.push(userId);
    return withScratchFile(async (file) => {
      const length = await receive(request, file);
      return inTurn(async () => {
        const { buffer } = await file.read(Buffer.alloc(length), 0, length, 0);
        return work(buffer);
      });
    }).finally(() => uploaders.splice(uploaders.indexOf(userId), 1));
  };
}
