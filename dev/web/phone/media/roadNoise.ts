import {EncodedPacket} from 'mediabunny';

import {createNoise} from '../../../simulator/noise';

export interface AudioLoop {
  /** One second of Opus, which Chromium can encode; it has no AAC encoder. */
  packets: EncodedPacket[];
  metadata: EncodedAudioChunkMetadata | undefined;
}

const SAMPLE_RATE_HZ = 48_000;
const PACKETS_PER_SECOND = 50;

/** An engine's hum over tyre noise. Recordings repeat its packets, so sound costs no encoding. */
export async function encodeRoadNoise(): Promise<AudioLoop> {
  const loop: AudioLoop = {packets: [], metadata: undefined};
  const encoder = new AudioEncoder({
    output: (chunk, metadata) => {
      loop.packets.push(EncodedPacket.fromEncodedChunk(chunk));
      loop.metadata ??= metadata;
    },
    error: reportError,
  });
  const format = {sampleRate: SAMPLE_RATE_HZ, numberOfChannels: 1};
  encoder.configure({...format, codec: 'opus', bitrate: 24_000});
  const data = synthesizeSamples(2 * SAMPLE_RATE_HZ);
  encoder.encode(
    new AudioData({...format, format: 'f32', numberOfFrames: data.length, timestamp: 0, data}),
  );
  await encoder.flush();
  encoder.close();
  // The first packets fade in from silence, which would be audible on each repetition.
  return {...loop, packets: loop.packets.slice(10, 10 + PACKETS_PER_SECOND)};
}

function synthesizeSamples(sampleCount: number): Float32Array<ArrayBuffer> {
  const getNoise = createNoise(1);
  let rumble = 0;
  return Float32Array.from({length: sampleCount}, (_, index) => {
    const phase = (2 * Math.PI * index) / SAMPLE_RATE_HZ;
    rumble = 0.98 * rumble + 0.008 * getNoise();
    return rumble + 0.04 * Math.sin(70 * phase) + 0.02 * Math.sin(140 * phase);
  });
}
