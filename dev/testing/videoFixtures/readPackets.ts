import {BufferSource, EncodedPacketSink, Input, MP4} from 'mediabunny';

/** The packets of an MP4's track in presentation order, each identified by its bytes. */
export async function readPackets(
  bytes: Uint8Array,
  trackType: 'video' | 'audio',
): Promise<{timestampS: number; content: string}[]> {
  const input = new Input({formats: [MP4], source: new BufferSource(bytes)});
  const track = (await input.getTracks()).find(({type}) => type === trackType);
  const packets = [];
  for await (const packet of track ? new EncodedPacketSink(track).packets() : []) {
    packets.push({timestampS: packet.timestamp, content: Buffer.from(packet.data).toString('hex')});
  }
  return packets.sort((left, right) => left.timestampS - right.timestampS);
}
