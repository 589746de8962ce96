// The part of expo-file-system that the adapters use, in memory. Tests pass it to `vi.mock`.

/** The content of each file by its URI. A directory exists while it holds a file. */
export const fileSystemState = { files: new Map<string, string>() };

export const Paths = { document: 'file:///Documents', cache: 'file:///Caches' };

class Entry {
  uri: string;

  constructor(...segments: (string | Entry)[]) {
    this.uri = segments.map((part) => (part instanceof Entry ? part.uri : part)).join('/');
  }

  get name(): string {
    return this.uri.slice(this.uri.lastIndexOf('/') + 1);
  }

  get exists(): boolean {
    return this.listFileUris().length > 0;
  }

  delete(): void {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    for (const uri of this.listFileUris()) fileSystemState.files.delete(uri);
  }

  private listFileUris(): string[] {
    return [...fileSystemState.files.keys()].filter((uri) => `${uri}/`.startsWith(`${this.uri}/`));
  }
}

export class Directory extends Entry {
  create(): void {}
}

export class File extends Entry {
  write(content: string): void {
    fileSystemState.files.set(this.uri, content);
  }

  async move(directory: Directory): Promise<void> {
    const content = fileSystemState.files.get(this.uri) ?? '';
    this.delete();
    this.uri = `${directory.uri}/${this.name}`;
    this.write(content);
  }
}
