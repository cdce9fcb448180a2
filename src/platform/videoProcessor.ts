export interface TranscodeOptions {
  /** Length of the output's longer side. */
  maxDimensionPx: number;
  bitrateBps: number;
}

/** The operations that need the device's codecs. Paths are `FileSystem` paths. */
export interface VideoProcessor {
  /** Writes the frame at `offsetS` as a JPEG. */
  extractFrame(videoPath: string, offsetS: number, outputPath: string): Promise<void>;
  /** Writes an H.264 MP4. Run one transcode at a time. An aborted transcode rejects. */
  transcodeVideo(
    inputPath: string,
    outputPath: string,
    options: TranscodeOptions,
    signal?: AbortSignal,
  ): Promise<void>;
}
