import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { SharingService } from "./sharing-service";

const UNSAFE_FILE_NAME_CHARACTERS = /[^\p{L}\p{M}\p{N} .,()-]/gu;

export const phoneSharingService: SharingService = {
  async shareFile({ fileName, mimeType, bytes }) {
    // The receiving app may read a file after the sheet closes, so each is kept until the next share.
    const directory = new Directory(Paths.cache, "shared");
    if (directory.exists) directory.delete();
    directory.create();
    const file = new File(directory, fileName.replace(UNSAFE_FILE_NAME_CHARACTERS, "_"));
    file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  },
};
