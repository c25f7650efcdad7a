import { argon2id } from 'hash-wasm';

import { KEY_LENGTH, type Argon2Parameters } from '../../src/device/crypto';

export interface Argon2Request {
  password: Uint8Array;
  salt: Uint8Array;
  parameters: Argon2Parameters;
}

// Each request carries the port that receives its key or its error.
self.onmessage = ({ data, ports: [port] }: MessageEvent<Argon2Request>) => {
  const postResult = (result: unknown) => port?.postMessage(result);
  argon2id({
    password: data.password,
    salt: data.salt,
    memorySize: data.parameters.memoryKib,
    iterations: data.parameters.passCount,
    parallelism: data.parameters.parallelism,
    hashLength: KEY_LENGTH,
    outputType: 'binary',
  }).then(postResult, postResult);
};
