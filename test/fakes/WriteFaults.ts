/** Injects failures into the writes of every fake storage service. */
export class WriteFaults {
  /** Fails every write that needs space. Deleting files and keys still works. */
  isDiskFull = false;
  /** Writes attempted since the last `reset`. */
  writeCount = 0;
  /** Whether `failWrite` or `crashAtWrite` has failed a write. */
  hasFailed = false;
  /** Called before each write, with its number. */
  onWrite: ((writeNumber: number) => void) | null = null;
  private firstFailingWrite = Infinity;
  private lastFailingWrite = Infinity;

  /** Fails one write. A `writeNumber` of 1 is the next write. */
  failWrite(writeNumber: number) {
    this.firstFailingWrite = this.writeCount + writeNumber;
    this.lastFailingWrite = this.firstFailingWrite;
  }

  /** Fails that write and all later ones, as if the process had died. */
  crashAtWrite(writeNumber: number) {
    this.firstFailingWrite = this.writeCount + writeNumber;
    this.lastFailingWrite = Infinity;
  }

  reset() {
    Object.assign(this, new WriteFaults());
  }

  /** Called by a fake. A write that needs space passes `diskFullMessage`. */
  checkWrite(diskFullMessage?: string) {
    const writeNumber = ++this.writeCount;
    this.onWrite?.(writeNumber);
    if (
      writeNumber >= this.firstFailingWrite &&
      writeNumber <= this.lastFailingWrite
    ) {
      this.hasFailed = true;
      throw new Error(`injected I/O error at writeNumber ${writeNumber}`);
    }
    if (this.isDiskFull && diskFullMessage) {
      throw new Error(diskFullMessage);
    }
  }
}
