import type {FakeClock} from '../../fakes/FakeClock';
import type {FileContent} from '../../fakes/fileContent';

/** A `Blob` from IndexedDB stays on disk until it is read, so many files cost little memory. */
export class BlobFileContent implements FileContent {
  private objectUrl: string | null = null;

  constructor(
    private readonly clock: FakeClock,
    public blob = new Blob(),
  ) {}

  get sizeBytes(): number {
    return this.blob.size;
  }

  append(bytes: Uint8Array): void {
    this.blob = new Blob([this.blob, new Uint8Array(bytes)]);
    this.releaseUri();
  }

  overwrite(offset: number, bytes: Uint8Array): void {
    const {blob} = this;
    const tail = blob.slice(offset + bytes.length);
    this.blob = new Blob([blob.slice(0, offset), new Uint8Array(bytes), tail]);
    this.releaseUri();
  }

  async read(startByte: number, endByte: number): Promise<Uint8Array> {
    return new Uint8Array(
      await this.clock.trackOperation(this.blob.slice(startByte, endByte).arrayBuffer()),
    );
  }

  getUri(): string {
    return (this.objectUrl ??= URL.createObjectURL(this.blob));
  }

  private releaseUri(): void {
    if (this.objectUrl) {
      URL.revokeObjectURL(this.objectUrl);
      this.objectUrl = null;
    }
  }
}
