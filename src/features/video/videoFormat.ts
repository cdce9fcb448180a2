import type {
  AudioCodec,
  EncodedAudioPacketSource,
  EncodedVideoPacketSource,
  Input,
  Rotation,
  VideoCodec,
} from 'mediabunny';

type VideoMetadata = NonNullable<Parameters<EncodedVideoPacketSource['add']>[1]>;
type AudioMetadata = NonNullable<Parameters<EncodedAudioPacketSource['add']>[1]>;

/** What must be equal for the packets of two files to share one output track. */
export interface VideoFormat {
  video: {codec: VideoCodec; rotation: Rotation; metadata: VideoMetadata};
  audio: {codec: AudioCodec; metadata: AudioMetadata} | null;
}

/** `null` when `input` has no video track that can be copied. */
export async function readVideoFormat(input: Input): Promise<VideoFormat | null> {
  const track = await input.getPrimaryVideoTrack();
  const codec = await track?.getCodec();
  const decoderConfig = await track?.getDecoderConfig();
  if (!track || !codec || !decoderConfig) {
    return null;
  }
  return {
    video: {codec, rotation: await track.getRotation(), metadata: {decoderConfig}},
    audio: await readAudioFormat(input),
  };
}

async function readAudioFormat(input: Input): Promise<VideoFormat['audio']> {
  const track = await input.getPrimaryAudioTrack();
  const codec = await track?.getCodec();
  const decoderConfig = await track?.getDecoderConfig();
  return codec && decoderConfig ? {codec, metadata: {decoderConfig}} : null;
}

/** Compares two track formats, including the bytes of their codec descriptions. */
export function isSameTrackFormat<Format extends VideoFormat['video' | 'audio']>(
  first: Format,
  second: Format,
): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}
