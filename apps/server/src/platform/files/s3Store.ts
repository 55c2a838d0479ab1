import { Readable } from 'node:stream';
import {
  AbortMultipartUploadCommand,
  DeleteObjectsCommand,
  GetObjectCommand,
  ListMultipartUploadsCommand,
  paginateListObjectsV2,
  S3Client,
} from '@aws-sdk/client-s3';
import { Upload } from '@aws-sdk/lib-storage';
import type { Settings } from '../settings';
import type { FileStore } from './fileStore';

export function createS3Store(settings: Settings): FileStore {
  const {
    S3_BUCKET: Bucket,
    S3_ACCESS_KEY_ID: accessKeyId = '',
    S3_SECRET_ACCESS_KEY: secretAccessKey = '',
  } = settings;
  const client = new S3Client({
    endpoint: settings.S3_ENDPOINT,
    region: settings.S3_REGION,
    credentials: { accessKeyId, secretAccessKey },
    forcePathStyle: true,
    // Every listener holds a connection while their player reads, so the default of 50 would run out.
    requestHandler: {
      connectionTimeout: 10_000,
      socketTimeout: 60_000,
      httpAgent: { maxSockets: Infinity },
      httpsAgent: { maxSockets: Infinity },
    },
  });

  return {
    async write(Key, content) {
      const Body = content instanceof Uint8Array ? content : Readable.from(content);
      await new Upload({ client, params: { Bucket, Key, Body } }).done();
    },

    async read(Key, range) {
      const Range = range && `bytes=${range.start}-${range.end}`;
      const { Body } = await client.send(new GetObjectCommand({ Bucket, Key, Range }));
      return Body as Readable;
    },

    async removeFolder(path) {
      const folder = { Bucket, Prefix: `${path}/` };
      for await (const { Contents = [] } of paginateListObjectsV2({ client }, { ...folder })) {
        if (Contents.length === 0) continue;
        const Objects = Contents.map(({ Key }) => ({ Key }));
        const { Errors } = await client.send(new DeleteObjectsCommand({ Bucket, Delete: { Objects } }));
        if (Errors?.[0]) throw new Error(`Storage refused a deletion: ${Errors[0].Code}`);
      }
      // A killed worker leaves an unfinished upload, which takes space without being an object.
      const { Uploads = [] } = await client.send(new ListMultipartUploadsCommand(folder));
      for (const { Key, UploadId } of Uploads) {
        await client.send(new AbortMultipartUploadCommand({ Bucket, Key, UploadId }));
      }
    },
  };
}
