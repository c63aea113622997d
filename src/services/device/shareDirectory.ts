import { Directory, File, Paths } from "expo-file-system";

/** A receiving app may read a file after the share sheet has closed, so files stay here. */
function getShareDirectory(): Directory {
  return new Directory(Paths.cache, "shared");
}

/** Creates the directory, and returns a reference to a file in it that may not exist yet. */
export function prepareShareFile(fileName: string): File {
  const directory = getShareDirectory();
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

export function deleteShareDirectory(): void {
  const directory = getShareDirectory();
  if (directory.exists) directory.delete();
}
