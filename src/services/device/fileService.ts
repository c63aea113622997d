import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { deleteShareDirectory, prepareShareFile } from "./shareDirectory";
import type { FileService } from "../services";

export function createFileService(): FileService {
  return {
    async shareJsonFile(fileName, json) {
      const file = prepareShareFile(fileName);
      file.create({ overwrite: true });
      await file.write(json);
      await shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json" });
    },

    async pickFile() {
      // No MIME type filter: messaging and storage apps often relabel a JSON file.
      const { result: file } = await File.pickFileAsync({ mimeTypes: "*/*" });
      return file && { sizeBytes: file.size, readBytes: () => file.bytes() };
    },

    deleteTemporaryFiles: async () => deleteShareDirectory(),
  };
}
