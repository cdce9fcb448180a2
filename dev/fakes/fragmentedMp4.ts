import {AppendOnlyStreamTarget, Mp4OutputFormat, Output} from 'mediabunny';

/** Writes a fragment for each key frame interval, so a file that is cut short stays playable. */
export function createFragmentedMp4Output(writeBytes: (bytes: Uint8Array) => void): Output {
  return new Output({
    format: new Mp4OutputFormat({fastStart: 'fragmented'}),
    target: new AppendOnlyStreamTarget(new WritableStream({write: writeBytes})),
  });
}
