import {randomBytes} from 'node:crypto';
import {readdirSync, statSync} from 'node:fs';
import path from 'node:path';

import {FakeClock} from '../fakes/FakeClock';
import type {ServerProcess} from '../server/testing/startServerProcess';
import {waitUntil} from '../server/testing/waitUntil';
import {recordImpact} from '../testing/eventHarness';
import {RecordingHarness} from '../testing/RecordingHarness';

/** The app sends 5 MB a request, so this clip takes two. */
const CLIP_PADDING_BYTES = 6_000_000;
const MAX_PHOTO_BYTES = 100;

/** A signed-in phone that records an impact, and whose clip upload a server fault interrupts. */
export class InterruptedUpload {
  /** The `Upload-Offset` of each request that carried bytes of the clip. */
  readonly offsetsBytes: number[] = [];

  private constructor(
    readonly phone: RecordingHarness,
    private readonly mediaDirectory: string,
  ) {}

  static async signIn(server: ServerProcess): Promise<InterruptedUpload> {
    const clock = new FakeClock({timestamp: Date.now()});
    const phone = await RecordingHarness.create({serverUrl: server.url, clock});
    const email = `${crypto.randomUUID()}@example.com`;
    await phone.services.accountManager.requestSignInCode(email, 'en');
    await phone.services.accountManager.signIn(email, await server.getSignInCode(email));
    return new InterruptedUpload(phone, server.mediaDirectory);
  }

  /** `injectFault` runs when the server has acknowledged one request and is writing the second. */
  async recordImpact(injectFault: () => Promise<unknown>): Promise<void> {
    const {clock, httpClient, network} = this.phone.platform;
    this.enlargeClips();
    httpClient.fetchResponse = (url, options) => {
      const offsetHeader = new Headers(options.headers).get('upload-offset');
      const body = options.body as Uint8Array;
      const isClip = offsetHeader !== null && body.length > MAX_PHOTO_BYTES;
      if (!isClip || this.offsetsBytes.push(Number(offsetHeader)) !== 2) {
        return fetch(url, options);
      }
      const chunks = this.generateChunks(body, Number(offsetHeader), injectFault);
      return fetch(url, {...options, body: chunks, duplex: 'half'} as unknown as RequestInit);
    };
    // No early clip is built offline, and light copies wait for Wi-Fi: the clip is the one upload.
    network.setConnectionType('offline');
    await recordImpact(this.phone);
    network.setConnectionType('metered');
    await clock.settle();
  }

  /** The path of the clip's unfinished file on the media volume. */
  getPartialPath(): string {
    const directory = path.join(
      this.mediaDirectory,
      `u/${this.phone.services.account.accountId}/events`,
    );
    return path.join(directory, String(readdirSync(directory)[0]));
  }

  private async *generateChunks(
    body: Uint8Array,
    offsetBytes: number,
    injectFault: () => Promise<unknown>,
  ): AsyncGenerator<Uint8Array> {
    const middleIndex = Math.floor(body.length / 2);
    yield body.subarray(0, middleIndex);
    await waitUntil(() => statSync(this.getPartialPath()).size > offsetBytes);
    await injectFault();
    yield body.subarray(middleIndex);
  }

  /** Appends an MP4 `free` box of random bytes, in which a gap or a shift would show. */
  private enlargeClips(): void {
    const {fileSystem, videoProcessor} = this.phone.platform;
    videoProcessor.transcodeVideo = async (inputPath, outputPath) => {
      const box = randomBytes(CLIP_PADDING_BYTES);
      box.write('free', box.writeUInt32BE(box.length));
      fileSystem.writeFile(outputPath, await fileSystem.readFile(inputPath));
      fileSystem.appendFile(outputPath, box);
    };
  }
}
