import {SerialQueue} from '../../../concurrency/SerialQueue';
import type {BluetoothProvider, SerialConnection} from '../../../platform/bluetooth';
import type {Clock} from '../../../platform/clock';
import {ObdError} from './ObdError';
import {ReplyBuffer} from './ReplyBuffer';

const DEFAULT_TIMEOUT_MS = 3000;

/** The silence after which no reply to an earlier command is still on its way. */
const DRAIN_TIMEOUT_MS = 500;

/** Has no effect on the vehicle. An empty line would repeat the last command, which may be `04`. */
const PROBE_COMMAND = 'ATI';

/** A device that answers the probe with more replies than this is no ELM327. */
const MAX_DRAINED_REPLIES = 10;

/** Exchanges commands and replies with an ELM327 adapter, one at a time. */
export class Elm327Client {
  private readonly replyBuffer = new ReplyBuffer();
  private readonly commandQueue = new SerialQueue();
  private connection: SerialConnection | null = null;
  private unreadReplies: string[] = [];
  private notifyReader: (() => void) | null = null;
  private mayReceiveLateReply = false;
  private isCancelled = false;

  private constructor(private readonly clock: Clock) {}

  static async connect(
    bluetooth: BluetoothProvider,
    deviceId: string,
    clock: Clock,
  ): Promise<Elm327Client> {
    const client = new Elm327Client(clock);
    client.connection = await bluetooth.connect(deviceId, {
      onData: bytes => client.handleData(bytes),
      onDisconnect: () => client.cancelCommands(),
    });
    return client;
  }

  /** Resolves with the reply's text. Rejects with an `ObdError` when no reply arrives. */
  sendCommand(command: string, timeoutMs = DEFAULT_TIMEOUT_MS): Promise<string> {
    return this.commandQueue.enqueueOperation(async () => {
      if (this.mayReceiveLateReply) {
        await this.discardLateReplies();
      }
      return this.exchangeCommand(command, timeoutMs);
    });
  }

  /** Makes the next command wait until replies to earlier commands have been discarded. */
  requestResynchronization(): void {
    this.mayReceiveLateReply = true;
  }

  /** Rejects the pending command and all later ones. */
  cancelCommands(): void {
    this.isCancelled = true;
    this.notifyReader?.();
  }

  async close(): Promise<void> {
    this.cancelCommands();
    await this.connection?.close();
  }

  private async exchangeCommand(command: string, timeoutMs: number): Promise<string> {
    if (!this.connection || this.isCancelled) {
      throw new ObdError(command, {kind: 'disconnected'});
    }
    this.unreadReplies = [];
    this.mayReceiveLateReply = true;
    await this.connection.write(new TextEncoder().encode(`${command}\r`)).catch(() => {
      throw new ObdError(command, {kind: 'write_failed'});
    });
    const reply = await this.readReply(timeoutMs);
    if (reply === null) {
      throw new ObdError(command, {kind: this.isCancelled ? 'disconnected' : 'timeout'});
    }
    this.mayReceiveLateReply = false;
    return reply;
  }

  /** Without this, a late reply would pass for the next command's, and so would every later one. */
  private async discardLateReplies(): Promise<void> {
    await this.exchangeCommand(PROBE_COMMAND, DEFAULT_TIMEOUT_MS);
    for (let replyCount = 0; replyCount < MAX_DRAINED_REPLIES; replyCount++) {
      if ((await this.readReply(DRAIN_TIMEOUT_MS)) === null) {
        return;
      }
    }
  }

  private async readReply(timeoutMs: number): Promise<string | null> {
    if (this.unreadReplies.length === 0 && !this.isCancelled) {
      await new Promise<void>(resolve => {
        const cancelTimeout = this.clock.setTimeout(resolve, timeoutMs);
        this.notifyReader = () => {
          cancelTimeout();
          resolve();
        };
      });
    }
    return this.unreadReplies.shift() ?? null;
  }

  private handleData(bytes: Uint8Array): void {
    const replies = this.replyBuffer.appendBytes(bytes);
    if (replies.length > 0) {
      this.unreadReplies.push(...replies);
      this.notifyReader?.();
    }
  }
}
