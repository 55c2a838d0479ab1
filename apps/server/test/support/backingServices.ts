import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { CreateBucketCommand, ListObjectsV2Command, S3Client } from '@aws-sdk/client-s3';
import pg from 'pg';
import { temporaryFolder } from '../../../../test/support/serverProcess';

const { TEST_DATABASE_URL, TEST_S3_ENDPOINT } = process.env;

/** Whether the tests run on PostgreSQL and S3 rather than on the embedded database and a folder. */
export const usesSharedServices = Boolean(TEST_DATABASE_URL && TEST_S3_ENDPOINT);

const credentials = { accessKeyId: 'earmark-test', secretAccessKey: 'earmark-test' };
const s3 =
  usesSharedServices &&
  new S3Client({ endpoint: TEST_S3_ENDPOINT, region: 'us-east-1', credentials, forcePathStyle: true });

async function createSharedServices() {
  const name = `test${randomUUID().slice(0, 8)}`;
  const admin = new pg.Client(TEST_DATABASE_URL);
  await admin.connect();
  await admin.query(`create database ${name}`);
  await admin.end();
  await s3.send(new CreateBucketCommand({ Bucket: name }));
  return {
    DATABASE_URL: new URL(`/${name}`, TEST_DATABASE_URL).href,
    S3_ENDPOINT: TEST_S3_ENDPOINT,
    S3_BUCKET: name,
    S3_ACCESS_KEY_ID: credentials.accessKeyId,
    S3_SECRET_ACCESS_KEY: credentials.secretAccessKey,
  };
}

/** An empty database and file store, or the embedded ones in a given folder. */
export async function createBackingServices(givenFolder?: string) {
  const folder = givenFolder ?? temporaryFolder();
  const shared = usesSharedServices && !givenFolder ? await createSharedServices() : undefined;

  async function filesOf(userId: string) {
    if (shared) {
      const listing = await s3.send(new ListObjectsV2Command({ Bucket: shared.S3_BUCKET, Prefix: `audio/${userId}/` }));
      return (listing.Contents ?? []).map(({ Key }) => Key.split(`${userId}/`)[1]);
    }
    const root = join(folder, 'audio', userId);
    return existsSync(root) ? readdirSync(root, { recursive: true }).filter((path) => path.endsWith('.mp3')) : [];
  }

  return {
    environment: { DATA_DIR: folder, MODELS_DIR: join(folder, 'models'), ...shared },
    filesOf,
    remove: () => rmSync(folder, { recursive: true, force: true }),
  };
}
