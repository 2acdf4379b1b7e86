import { NoSuchKey, paginateListObjectsV2, S3 } from '@aws-sdk/client-s3';
import { asOutage, Refusal } from '../refusal.ts';
import type { Settings } from '../settings.ts';
import { SECOND } from '../time.ts';
import type { ImageStore } from './imageStore.ts';

const CONNECT_TIMEOUT = 3 * SECOND;
const REQUEST_TIMEOUT = 10 * SECOND;

export function createS3Store(settings: Settings): ImageStore {
  const { S3_BUCKET: Bucket, S3_ACCESS_KEY_ID = '', S3_SECRET_ACCESS_KEY = '' } = settings;
  const client = new S3({
    endpoint: settings.S3_ENDPOINT,
    region: settings.S3_REGION,
    forcePathStyle: settings.S3_ENDPOINT !== undefined,
    credentials: { accessKeyId: S3_ACCESS_KEY_ID, secretAccessKey: S3_SECRET_ACCESS_KEY },
    // Not every S3-compatible store knows the optional checksums.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: CONNECT_TIMEOUT,
      requestTimeout: REQUEST_TIMEOUT,
      socketTimeout: REQUEST_TIMEOUT,
      throwOnRequestTimeout: true,
    },
  });

  async function download(Key: string) {
    const { Body } = await client.getObject({ Bucket, Key });
    if (!Body) throw new Error('The store sent no body');
    return Buffer.from(await Body.transformToByteArray());
  }

  async function eraseAll(Prefix: string) {
    for await (const { Contents = [] } of paginateListObjectsV2({ client }, { Bucket, Prefix })) {
      await Promise.all(Contents.map(({ Key }) => client.deleteObject({ Bucket, Key })));
    }
  }

  return {
    async put(Key, Body) {
      await client.putObject({ Bucket, Key, Body, ContentType: 'image/jpeg' }).catch(asOutage);
    },
    get: (key) =>
      download(key).catch((cause) => {
        throw new Refusal(cause instanceof NoSuchKey ? 'not_found' : 'unavailable', { cause });
      }),
    async erase(Key) {
      await client.deleteObject({ Bucket, Key }).catch(asOutage);
    },
    eraseFolder: (folder) => eraseAll(`${folder}/`).catch(asOutage),
    async check() {
      await client.listObjectsV2({ Bucket, MaxKeys: 1 });
    },
  };
}
