import { randomUUID } from 'node:crypto';
import { readS3Settings } from '../../src/core/settings.js';
import { createS3Client } from '../../src/storage/s3.js';

const { TEST_S3_ENDPOINT, TEST_S3_ACCESS_KEY_ID, TEST_S3_SECRET_ACCESS_KEY } = process.env;

/** Options for a test or suite that needs an S3-compatible store. */
export const needsS3 = { skip: !TEST_S3_ENDPOINT && 'no S3 store: run it through .ci/with-s3' };

/** An empty bucket of its own, and the `env` that points a server at it. */
export async function createScratchBucket() {
  const env = {
    S3_ENDPOINT: TEST_S3_ENDPOINT,
    S3_BUCKET: `alcove-test-${randomUUID()}`,
    S3_ACCESS_KEY_ID: TEST_S3_ACCESS_KEY_ID,
    S3_SECRET_ACCESS_KEY: TEST_S3_SECRET_ACCESS_KEY,
  };
  const settings = readS3Settings(env);
  const client = createS3Client(settings);
  await client.createBucket();
  const keys = async (prefix) => (await client.listObjects('/', prefix)).map(({ Key }) => Key);
  return { env, settings, keys };
}
