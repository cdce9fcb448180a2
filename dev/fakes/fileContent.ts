/** The bytes of one fake file. Node keeps them in memory and the browser in a `Blob`. */
export interface FileContent {
  readonly sizeBytes: number;
  append(bytes: Uint8Array): void;
  /** `bytes` must end within `sizeBytes`. */
  overwrite(offset: number, bytes: Uint8Array): void;
  /** The range `[startByte, endByte)`, clamped to `sizeBytes`. */
  read(startByte: number, endByte: number): Promise<Uint8Array>;
  getUri(path: string): string;
}

export class MemoryFileContent implements FileContent {
  sizeBytes = 0;

  private buffer = new Uint8Array(0);

  append(bytes: Uint8Array): void {
    const sizeBytes = this.sizeBytes + bytes.length;
    if (sizeBytes > this.buffer.length) {
      const largerBuffer = new Uint8Array(Math.max(sizeBytes, this.buffer.length * 2));
      largerBuffer.set(this.buffer);
      this.buffer = largerBuffer;
    }
    this.buffer.set(bytes, this.sizeBytes);
    this.sizeBytes = sizeBytes;
  }

  overwrite(offset: number, bytes: Uint8Array): void {
    this.buffer.set(bytes, offset);
  }

  async read(startByte: number, endByte: number): Promise<Uint8Array> {
    return this.buffer.slice(startByte, Math.min(endByte, this.sizeBytes));
  }

  getUri(path: string): string {
    return `file:///${path}`;
  }
}
