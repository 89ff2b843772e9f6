import { Readable } from 'node:stream';
import { paginateListObjectsV2, S3 } from '@aws-sdk/client-s3';
import { Upload } from '@aws-sdk/lib-storage';
import { minutes } from '../durations';
import { keysMarkedBy, markOf, MARKS, newKey, type FileStore } from './file-store';

export interface Bucket {
  endpoint: string;
  region: string;
  name: string;
  accessKeyId: string;
  secretAccessKey: string;
}

// A download to a slow phone holds its socket, and must not leave uploads waiting for one.
const AGENT = { maxSockets: Infinity };

/** All that decides where it connects, or as whom, is given, so it takes none from its surroundings. */
const clientFor = ({ endpoint, region, accessKeyId, secretAccessKey }: Bucket) =>
  new S3({
    endpoint,
    region,
    credentials: { accessKeyId, secretAccessKey },
    defaultsMode: 'standard',
    useDualstackEndpoint: false,
    useFipsEndpoint: false,
    forcePathStyle: true,
    // Many stores lack Amazon's newer checksums. The signature already covers each body's SHA-256.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: 5_000,
      socketTimeout: minutes(2),
      httpAgent: AGENT,
      httpsAgent: AGENT,
    },
  });

export function s3FileStore(bucket: Bucket): FileStore {
  const client = clientFor(bucket);
  const at = (Key: string) => ({ Bucket: bucket.name, Key });
  const under = (Prefix: string) => ({ Bucket: bucket.name, Prefix });

  async function keep(key: string) {
    await client.deleteObject(at(markOf(key)));
  }

  async function remove(key: string) {
    const { Uploads: unfinished = [] } = await client.listMultipartUploads(under(key));
    for (const { UploadId } of unfinished)
      await client.abortMultipartUpload({ ...at(key), UploadId });
    await client.deleteObject(at(key));
    await keep(key);
  }

  return {
    async put(content) {
      const key = newKey();
      await client.putObject({ ...at(markOf(key)), Body: new Uint8Array() });
      try {
        // It holds one 5 MB part at a time.
        const Body = Readable.from(content, { objectMode: false });
        await new Upload({ client, params: { ...at(key), Body }, queueSize: 1 }).done();
        return key;
      } catch (error) {
        await Promise.allSettled([remove(key)]);
        throw error;
      }
    },
    async read(key, range) {
      const Range = range && `bytes=${range.start}-${range.end}`;
      return (await client.getObject({ ...at(key), Range })).Body as Readable;
    },
    keep,
    remove,
    async pendingKeys() {
      const names = [];
      for await (const { Contents = [] } of paginateListObjectsV2({ client }, under(`${MARKS}/`))) {
        names.push(...Contents.map(({ Key = '' }) => Key.slice(MARKS.length + 1)));
      }
      return keysMarkedBy(names);
    },
  };
}
