import type { ServiceContext } from "../context";

const TEMPORARY_DIRECTORY = "temporary";

/** The directories handed out since launch, which may still be in use. */
const currentDirectoryNames = new WeakMap<ServiceContext, Set<string>>();

export interface TemporaryDirectory {
  uri: string;
  getFileUri(relativePath: string): string;
  remove(): Promise<void>;
}

/**
 * Creates an empty directory in the cache. One that is not removed, such as a shared file that
 * the receiving app may still be reading, goes at the next launch.
 */
export async function createTemporaryDirectory(
  context: ServiceContext,
): Promise<TemporaryDirectory> {
  const { fileSystem } = context;
  const name = context.generateId();
  currentDirectoryNames.set(context, (currentDirectoryNames.get(context) ?? new Set()).add(name));

  const path = `${TEMPORARY_DIRECTORY}/${name}`;
  const uri = fileSystem.getCacheUri(path);
  await fileSystem.createDirectory(uri);
  return {
    uri,
    getFileUri: (relativePath) => fileSystem.getCacheUri(`${path}/${relativePath}`),
    remove: () => fileSystem.remove(uri),
  };
}

/** Removes the temporary directories of earlier launches. */
export async function removeStaleTemporaryFiles(context: ServiceContext): Promise<void> {
  const { fileSystem } = context;
  for (const name of await fileSystem.listDirectory(fileSystem.getCacheUri(TEMPORARY_DIRECTORY))) {
    if (currentDirectoryNames.get(context)?.has(name)) continue;
    await fileSystem.remove(fileSystem.getCacheUri(`${TEMPORARY_DIRECTORY}/${name}`));
  }
}

export function removeAllTemporaryFiles({ fileSystem }: ServiceContext): Promise<void> {
  return fileSystem.remove(fileSystem.getCacheUri(TEMPORARY_DIRECTORY));
}
