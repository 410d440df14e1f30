import { Buffer } from 'node:buffer';

/** The part of expo-file-system that the services use, in memory. Use it as the factory result of `jest.mock`. */
export const fakeDisk = { bytesByUri: new Map<string, Buffer>(), directoryUris: new Set<string>(), isFull: false };

export function resetFakeDisk(): void {
  fakeDisk.bytesByUri.clear();
  fakeDisk.directoryUris.clear();
  fakeDisk.isFull = false;
}

class Entry {
  uri: string;

  constructor(...parts: (string | Entry)[]) {
    this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }
}

export class Directory extends Entry {
  get exists(): boolean {
    return fakeDisk.directoryUris.has(this.uri);
  }

  create(options?: { idempotent?: boolean }): void {
    if (this.exists && !options?.idempotent) throw new Error(`Directory ${this.uri} already exists`);
    fakeDisk.directoryUris.add(this.uri);
  }

  delete(): void {
    fakeDisk.directoryUris.delete(this.uri);
    for (const uri of fakeDisk.bytesByUri.keys()) {
      if (uri.startsWith(`${this.uri}/`)) fakeDisk.bytesByUri.delete(uri);
    }
  }
}

export class File extends Entry {
  get exists(): boolean {
    return fakeDisk.bytesByUri.has(this.uri);
  }

  get size(): number {
    return this.readBytes().length;
  }

  async text(): Promise<string> {
    return this.readBytes().toString('utf8');
  }

  async base64(): Promise<string> {
    return this.readBytes().toString('base64');
  }

  async write(content: string, options?: { encoding?: 'base64' }): Promise<void> {
    this.writeBytes(Buffer.from(content, options?.encoding));
  }

  async move(destination: File): Promise<void> {
    destination.writeBytes(this.readBytes());
    this.delete();
  }

  delete(): void {
    if (!fakeDisk.bytesByUri.delete(this.uri)) throw new Error(`File ${this.uri} does not exist`);
  }

  private readBytes(): Buffer {
    const bytes = fakeDisk.bytesByUri.get(this.uri);
    if (!bytes) throw new Error(`File ${this.uri} does not exist`);
    return bytes;
  }

  private writeBytes(bytes: Buffer): void {
    const parentUri = this.uri.slice(0, this.uri.lastIndexOf('/'));
    if (!fakeDisk.directoryUris.has(parentUri)) throw new Error(`Directory ${parentUri} does not exist`);
    // A full disk leaves an empty file behind.
    fakeDisk.bytesByUri.set(this.uri, fakeDisk.isFull ? Buffer.alloc(0) : bytes);
    if (fakeDisk.isFull) throw new Error('write failed: ENOSPC (No space left on device)');
  }
}

export const Paths = { document: new Directory('file:///documents'), cache: new Directory('file:///cache') };
