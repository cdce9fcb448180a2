import {readFileSync} from 'node:fs';
import {join} from 'node:path';

/** `first` and `second` last 24 s, `silent` and `smaller` 12 s, `truncated-fragmented` 7 s. */
export type VideoFixtureName = 'first' | 'second' | 'silent' | 'smaller' | 'truncated-fragmented';

export function readVideoFixture(name: VideoFixtureName): Uint8Array {
  return new Uint8Array(readFileSync(join(__dirname, `${name}.mp4`)));
}
