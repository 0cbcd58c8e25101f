import { Directory, File, Paths } from "expo-file-system";

// The system may purge the cache directory, and offline rides depend on these files.
const getDirectory = () => new Directory(Paths.document, "kavli");
const getFile = (name) => new File(getDirectory(), name);

export const files = {
  async readText(name) {
    const file = getFile(name);
    return file.exists ? file.text() : null;
  },
  /** Writes a temporary file and moves it, so that `name` never holds part of `text`. */
  async writeText(name, text) {
    const temporaryFile = getFile(`${name}.tmp`);
    temporaryFile.create({ intermediates: true, overwrite: true });
    temporaryFile.write(text);
    temporaryFile.moveSync(getFile(name), { overwrite: true });
  },
  async deleteFile(name) {
    const file = getFile(name);
    if (file.exists) file.delete();
  },
  async listFiles() {
    const directory = getDirectory();
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  }
};
