import { S3Driver } from 'flydrive/drivers/s3';
import { refuse } from '../http/refusals.js';
import { SettingsError } from '../settings.js';

function unavailable(cause) {
  throw Object.assign(refuse.unavailable('The server cannot reach its file store just now. Try again shortly.'), {
    cause,
  });
}

export async function openS3Store({ endpoint, region, bucket, accessKeyId, secretAccessKey }) {
  const driver = new S3Driver({
    endpoint,
    region,
    bucket,
    // With the credentials, region and mode all given, the SDK never asks a cloud's metadata address for them.
    credentials: { accessKeyId, secretAccessKey },
    defaultsMode: 'standard',
    requestHandler: { connectionTimeout: 3000, socketTimeout: 20_000 },
    // What stores other than Amazon's need.
    forcePathStyle: true,
    supportsACL: false,
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
  });
  await driver.listAll('', { maxResults: 1 }).catch((error) => {
    const names = 'S3_ENDPOINT, S3_BUCKET, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY';
    throw new SettingsError(`The file store cannot be opened (${error.code ?? error.name}). Check ${names}.`);
  });
  return {
    put: (key, bytes) => driver.put(key, bytes).catch(unavailable),
    get: (key) =>
      driver.getBytes(key).then(Buffer.from, (error) => (error.name === 'NoSuchKey' ? undefined : unavailable(error))),
    remove: (key) => driver.delete(key).catch(unavailable),
  };
}
