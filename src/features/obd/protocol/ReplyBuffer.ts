const PROMPT = '>';

/** Above the longest valid reply: a device that never sends a prompt must not exhaust memory. */
const MAX_REPLY_LENGTH = 16_384;

const NOISE_PATTERN = /[^\r\n -~]/g;

/** Joins Bluetooth packets into replies. An ELM327 ends each reply with a prompt. */
export class ReplyBuffer {
  private pendingText = '';

  /** Returns the replies that `bytes` completes, without prompts, NUL bytes or line noise. */
  appendBytes(bytes: Uint8Array): string[] {
    const text = Array.from(bytes, byte => String.fromCharCode(byte)).join('');
    const replies = (this.pendingText + text.replace(NOISE_PATTERN, ''))
      .split(PROMPT)
      .map(reply => reply.slice(0, MAX_REPLY_LENGTH));
    this.pendingText = replies.pop() ?? '';
    return replies;
  }
}
