const BLOCK_BYTES = 4096;
const LONGEST_SEARCH_STEP = 128 * 1024;

export interface ByteSource {
  size: number;
  read(position: number, length: number): Promise<Uint8Array>;
}

export class MalformedFile extends Error {}

/** Reads parts of a file, a block at a time, since each read has its cost. */
export class ByteReader {
  readonly size: number;
  private readonly source: ByteSource;
  private blockStart = 0;
  private block: Uint8Array = new Uint8Array(0);

  constructor(source: ByteSource) {
    this.source = source;
    this.size = source.size;
  }

  async bytes(position: number, length: number): Promise<Uint8Array> {
    const end = position + length;
    if (end > this.size) {
      throw new MalformedFile('The file is cut short.');
    }
    if (
      position < this.blockStart ||
      end > this.blockStart + this.block.length
    ) {
      const wanted = Math.max(length, BLOCK_BYTES);
      this.block = await this.source.read(
        position,
        Math.min(wanted, this.size - position),
      );
      this.blockStart = position;
    }
    return this.block.subarray(
      position - this.blockStart,
      end - this.blockStart,
    );
  }

  async text(position: number, length: number): Promise<string> {
    return String.fromCharCode(...(await this.bytes(position, length)));
  }

  async bigEndian(position: number, length: number): Promise<number> {
    const bytes = await this.bytes(position, length);
    return bytes.reduce((value, byte) => value * 256 + byte, 0);
  }

  async littleEndian(position: number, length: number): Promise<number> {
    const bytes = await this.bytes(position, length);
    return bytes.reduceRight((value, byte) => value * 256 + byte, 0);
  }

  /**
   * Fails unless `marker` comes somewhere after `position`. It need not come
   * last: a motion photo carries its video behind the picture.
   */
  async requireEndMarker(marker: number[], position: number): Promise<void> {
    let end = this.size;
    let step = BLOCK_BYTES;
    while (end - position >= marker.length) {
      const start = Math.max(position, end - step);
      if (holds(await this.bytes(start, end - start), marker)) {
        return;
      }
      end = start + marker.length - 1;
      step = Math.min(step * 2, LONGEST_SEARCH_STEP);
    }
    throw new MalformedFile('The picture has no end.');
  }
}

function holds(bytes: Uint8Array, marker: number[]): boolean {
  const startsAt = (start: number) =>
    marker.every((byte, index) => bytes[start + index] === byte);
  let at = bytes.indexOf(marker[0]);
  while (at !== -1 && !startsAt(at)) {
    at = bytes.indexOf(marker[0], at + 1);
  }
  return at !== -1;
}
