import { createHash } from 'node:crypto';

import { NoSuchKey, S3 } from '@aws-sdk/client-s3';

import type { FileStore } from '../../features/activities/file-store';
import { type Settings, SettingsError } from '../../settings';

type S3Settings = Pick<Settings, Extract<keyof Settings, `S3_${string}`>>;

export function createS3FileStore(settings: S3Settings, bucket: string): FileStore {
  const client = createClient(settings);
  // Unlike the SDK's own timeouts, a signal also covers the retries and the response body.
  const startTimeout = () => ({ abortSignal: AbortSignal.timeout(settings.S3_TIMEOUT_MS) });

  return {
    putFile: async (key, bytes) => {
      // A bucket with an Object Lock retention period refuses an upload without a checksum.
      const md5 = createHash('md5').update(bytes).digest('base64');
      const request = { Bucket: bucket, Key: key, Body: bytes, ContentMD5: md5 };
      await client.putObject(request, startTimeout());
    },
    getFile: async (key) => {
      try {
        const { Body: body } = await client.getObject({ Bucket: bucket, Key: key }, startTimeout());
        return (await body?.transformToByteArray()) ?? null;
      } catch (error) {
        if (error instanceof NoSuchKey) return null;
        throw error;
      }
    },
    deleteFile: async (key) => {
      await client.deleteObject({ Bucket: bucket, Key: key }, startTimeout());
    },
  };
}

function createClient({
  S3_ENDPOINT: endpoint,
  S3_REGION: region,
  S3_ACCESS_KEY_ID: accessKeyId,
  S3_SECRET_ACCESS_KEY: secretAccessKey,
}: S3Settings): S3 {
  // Without these, the SDK would use an AWS host and its default credential chain.
  if (!endpoint || !accessKeyId || !secretAccessKey) {
    throw new SettingsError(
      'A bucket requires S3_ENDPOINT, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY',
    );
  }
  return new S3({
    endpoint,
    region,
    credentials: { accessKeyId, secretAccessKey },
    // The environment could otherwise select `auto`, which queries the instance metadata service.
    defaultsMode: 'standard',
    // Many S3-compatible servers support neither bucket subdomains nor the SDK's CRC headers.
    forcePathStyle: true,
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
  });
}
