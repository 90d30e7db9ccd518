import fs from "node:fs";
import { fileURLToPath } from "node:url";

export const DEVICE_TREE_URI = "content://com.android.externalstorage.documents/tree/primary%3AB/";
export const CLOUD_TREE_URI = "content://com.example.drive.documents/tree/7f3a/";

/** The documents of one Storage Access Framework tree, by URI. */
export const documentTree = {
  isPermitted: true,
  documents: new Map<string, { name: string; bytes: Buffer }>(),
};

const { documents } = documentTree;
let nextDocumentId = 1;

export function resetDocumentTree(): void {
  documentTree.isPermitted = true;
  documents.clear();
}

/** Only the external storage provider puts the file name in a document id. */
export function addDocument(treeUri: string, name: string, bytes: Buffer): void {
  const id = treeUri === DEVICE_TREE_URI ? `primary:B/${name}` : String(nextDocumentId++);
  documents.set(`${treeUri}document/${encodeURIComponent(id)}`, { name, bytes });
}

const getBasename = (uri: string) => decodeURIComponent(uri).replace(/.*\//, "");

/** Follows expo-file-system's Kotlin source for `content://` URIs. */
export class File {
  constructor(readonly uri: string) {}

  get name(): string {
    return getBasename(this.uri);
  }

  get size(): number {
    return documents.get(this.uri)?.bytes.length ?? 0;
  }

  async copy(destination: File | Directory): Promise<void> {
    const bytes = documents.get(this.uri)?.bytes ?? fs.readFileSync(fileURLToPath(this.uri));
    if (destination instanceof File) {
      fs.writeFileSync(fileURLToPath(destination.uri), bytes, { flag: "wx" });
    } else if (destination.info().files.includes(this.name)) {
      throw new Error("Destination already exists");
    } else {
      addDocument(destination.uri, this.name, bytes);
    }
  }

  delete(): void {
    if (!documents.delete(this.uri)) throw new Error(`uri '${this.uri}' does not exist`);
  }
}

export class Directory {
  static pickDirectoryAsync = jest.fn<Promise<Directory>, []>();

  constructor(readonly uri: string) {}

  get exists(): boolean {
    return documentTree.isPermitted;
  }

  list(): File[] {
    return this.exists ? [...documents.keys()].map((uri) => new File(uri)) : [];
  }

  info(): { files: string[] } {
    return { files: [...documents.values()].map(({ name }) => name) };
  }
}
