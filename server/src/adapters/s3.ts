import { NoSuchKey, S3 } from '@aws-sdk/client-s3';
import type { S3Settings } from '../config';
import type { PhotoStorage } from '../ports';
import { ServiceError } from './serviceError';

export function s3Storage(settings: S3Settings): PhotoStorage {
  const { S3_BUCKET: Bucket, S3_ENDPOINT: endpoint } = settings;
  const s3 = new S3({
    region: settings.S3_REGION,
    credentials: {
      accessKeyId: settings.S3_ACCESS_KEY_ID,
      secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
    },
    endpoint,
    forcePathStyle: endpoint !== undefined,
    defaultsMode: 'standard',
    maxAttempts: 2,
    requestHandler: { requestTimeout: 10_000, throwOnRequestTimeout: true, socketTimeout: 10_000 },
  });
  return {
    async put(Key, Body) {
      await s3.putObject({ Bucket, Key, Body, ContentType: 'image/jpeg' });
    },

    async get(Key) {
      try {
        const { Body } = await s3.getObject({ Bucket, Key });
        return (await Body?.transformToByteArray()) ?? null;
      } catch (error) {
        if (error instanceof NoSuchKey) return null;
        throw error;
      }
    },

    async remove(keys) {
      const Delete = { Objects: keys.map((Key) => ({ Key })), Quiet: true };
      // S3 answers 200 even when it deleted none of them.
      const [failure] = (await s3.deleteObjects({ Bucket, Delete })).Errors ?? [];
      if (failure) throw new ServiceError('S3', failure.Code ?? 'an error');
    },
  };
}
