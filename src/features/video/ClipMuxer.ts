import {
  EncodedAudioPacketSource,
  type EncodedPacket,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  type Input,
  type InputTrack,
  type Output,
} from 'mediabunny';

import type {VideoFormat} from './videoFormat';

/** Seconds from a file's first video frame. */
interface TimeRange {
  startS: number;
  endS: number;
}

/** Joins parts of video files into one MP4 by copying their packets, without decoding. */
export class ClipMuxer {
  /** The length of what has been appended. */
  durationS = 0;

  private readonly videoSource: EncodedVideoPacketSource;
  private readonly audioSource: EncodedAudioPacketSource | null;
  private lastAudioTimestampS = -Infinity;

  private constructor(
    output: Output,
    private readonly format: VideoFormat,
  ) {
    this.videoSource = new EncodedVideoPacketSource(format.video.codec);
    output.addVideoTrack(this.videoSource, {rotation: format.video.rotation});
    this.audioSource = format.audio && new EncodedAudioPacketSource(format.audio.codec);
    if (this.audioSource) {
      output.addAudioTrack(this.audioSource);
    }
  }

  static async start(output: Output, format: VideoFormat): Promise<ClipMuxer> {
    const muxer = new ClipMuxer(output, format);
    await output.start();
    return muxer;
  }

  /**
   * Appends `range` of `input`, widened to key frames and cut to what the file holds. Returns where
   * the copy starts, in the same seconds as `range`, or `null` when the file ends before `range`.
   */
  async appendRange(input: Input, range: TimeRange, hasAudio: boolean): Promise<number | null> {
    const videoTrack = await input.getPrimaryVideoTrack();
    if (!videoTrack) {
      return null;
    }
    const sink = new EncodedPacketSink(videoTrack);
    const originS = await videoTrack.getFirstTimestamp();
    const firstPacket =
      (await sink.getKeyPacket(originS + range.startS)) ?? (await sink.getFirstKeyPacket());
    if (!firstPacket || (await videoTrack.computeDuration()) <= originS + range.startS) {
      return null;
    }

    const shiftS = this.durationS - firstPacket.timestamp;
    const audioTrack = hasAudio ? await input.getPrimaryAudioTrack() : null;
    const copyAudioUntil = audioTrack && (await this.createAudioCopier(audioTrack, shiftS));
    // `sink.packets()` needs `Symbol.asyncIterator`, which not every Hermes version has.
    let packet: EncodedPacket | null = firstPacket;
    while (packet && (packet.type !== 'key' || packet.timestamp < originS + range.endS)) {
      // An open group of pictures starts with frames that refer to the group before it.
      if (packet.timestamp >= firstPacket.timestamp) {
        const timestamp = Math.max(0, packet.timestamp + shiftS);
        await this.videoSource.add(packet.clone({timestamp}), this.format.video.metadata);
        this.durationS = Math.max(this.durationS, timestamp + packet.duration);
        await copyAudioUntil?.(this.durationS);
      }
      packet = await sink.getNextPacket(packet);
    }
    return firstPacket.timestamp - originS;
  }

  /** Sound is copied in step with the video, so that a player can stream the result. */
  private async createAudioCopier(
    track: InputTrack,
    shiftS: number,
  ): Promise<(outputEndS: number) => Promise<void>> {
    const sink = new EncodedPacketSink(track);
    const outputStartS = this.durationS;
    let packet: EncodedPacket | null =
      (await sink.getPacket(outputStartS - shiftS)) ?? (await sink.getFirstPacket());
    return async outputEndS => {
      while (packet && packet.timestamp + packet.duration / 2 + shiftS < outputEndS) {
        const timestamp = packet.timestamp + shiftS;
        if (timestamp >= outputStartS && timestamp > this.lastAudioTimestampS) {
          await this.audioSource?.add(packet.clone({timestamp}), this.format.audio?.metadata);
          this.lastAudioTimestampS = timestamp;
        }
        packet = await sink.getNextPacket(packet);
      }
    };
  }
}
