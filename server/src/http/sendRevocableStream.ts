import {pipeline, type Readable, Transform} from 'node:stream';

import type {FastifyReply} from 'fastify';

const CHECK_INTERVAL_BYTES = 1_000_000;

/** Fastify listens to the last stream of the pipeline, which fails with the same error. */
function ignorePipelineError(): void {}

/**
 * Sends `content`, and calls `assertAccess` after every `CHECK_INTERVAL_BYTES`. A rejection aborts
 * the connection, so a revocation in any process ends a download that is already running.
 */
export function sendRevocableStream(
  reply: FastifyReply,
  content: Readable,
  assertAccess: () => Promise<unknown>,
): FastifyReply {
  let uncheckedBytes = 0;
  const checkedContent = new Transform({
    transform(chunk: Buffer, _encoding, callback) {
      uncheckedBytes += chunk.length;
      if (uncheckedBytes < CHECK_INTERVAL_BYTES) {
        callback(null, chunk);
        return;
      }
      uncheckedBytes = 0;
      assertAccess().then(() => callback(null, chunk), callback);
    },
  });
  // By default nginx reads up to 1 GB ahead of the client, and would send that unchecked.
  reply.header('x-accel-buffering', 'no');
  return reply.send(pipeline(content, checkedContent, ignorePipelineError));
}
