import {type Frame, parseFrame} from './frames';
import {compactLine} from './replyLines';

/** A whole message from one control unit, starting with the response's service byte. */
export type EcuMessage = Pick<Frame, 'ecuAddress' | 'busType' | 'bytes'>;

interface AssembledMessages {
  messages: EcuMessage[];
  /** A line was unreadable or a frame was lost, so `messages` may lack a unit's answer. */
  isIncomplete: boolean;
}

type LongMessage = Extract<Frame, {type: 'first'}>;

/** Reassembles each unit's messages. Frames of several units may be interleaved. */
export function assembleMessages(lines: readonly string[]): AssembledMessages {
  const messages: Frame[] = [];
  let hasUnusableLine = false;

  for (const frame of lines.map(line => parseFrame(compactLine(line)))) {
    if (frame === null) {
      hasUnusableLine = true;
    } else if (frame.type !== 'next') {
      messages.push(frame);
    } else {
      const message = messages
        .filter(isUnfinished)
        .find(open => open.ecuAddress === frame.ecuAddress && open.nextIndex === frame.index);
      if (message) {
        message.bytes = [...message.bytes, ...frame.bytes].slice(0, message.length);
        message.nextIndex = (frame.index + 1) % 16;
      } else {
        hasUnusableLine = true;
      }
    }
  }

  return {
    messages: messages.filter(message => !isUnfinished(message)),
    isIncomplete: hasUnusableLine || messages.some(isUnfinished),
  };
}

function isUnfinished(frame: Frame): frame is LongMessage {
  return frame.type === 'first' && frame.bytes.length < frame.length;
}
