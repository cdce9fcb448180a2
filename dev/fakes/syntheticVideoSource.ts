import {hexToBytes} from '@noble/hashes/utils.js';
import {EncodedPacket, EncodedVideoPacketSource} from 'mediabunny';

import {createFragmentedMp4Output} from './fragmentedMp4';
import type {VideoSource} from './videoSource';

/** One grey 32 × 18 H.264 key frame with its parameter sets, in Annex B format. */
const KEY_FRAME = hexToBytes(
  '000000016742c00ad9097e23011000000300100000030020f1226480' +
    '0000000168cb83cb20' +
    '000001658884057c4628000b2ac700010d28e0002173275d78',
);
const DECODER_CONFIG = {codec: 'avc1.42c00a', codedWidth: 32, codedHeight: 18};

/** Real, silent MP4 files of the true duration, at one frame a second. It needs no codec. */
export function createSyntheticVideoSource(): VideoSource {
  return {
    isPaddedToBitrate: true,
    createEncoder: async ({writeBytes}) => {
      const output = createFragmentedMp4Output(writeBytes);
      const packetSource = new EncodedVideoPacketSource('avc');
      output.addVideoTrack(packetSource);
      await output.start();
      let encodedS = 0;
      return {
        encodeUntil: async elapsedS => {
          if (elapsedS > encodedS) {
            const packet = new EncodedPacket(KEY_FRAME, 'key', encodedS, elapsedS - encodedS);
            encodedS = elapsedS;
            await packetSource.add(packet, {decoderConfig: DECODER_CONFIG});
          }
        },
        finalize: () => output.finalize(),
      };
    },
  };
}
