import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { writeWholeFile } from "../storage/phone-file-store";
import { SHARED_DIRECTORY_NAME } from "../temporary-files";
import type { SharingService } from "./sharing-service";

const UNSAFE_FILE_NAME_CHARACTERS = /[^\p{L}\p{M}\p{N} .,()-]/gu;

export const phoneSharingService: SharingService = {
  async shareFile({ fileName, mimeType, bytes }) {
    // The receiving app may read a file after the sheet closes, so each is kept until the next share.
    const directory = new Directory(Paths.cache, SHARED_DIRECTORY_NAME);
    if (directory.exists) directory.delete();
    const file = new File(directory, fileName.replace(UNSAFE_FILE_NAME_CHARACTERS, "_"));
    writeWholeFile(file, bytes);
    await shareAsync(file.uri, { mimeType });
  },
};
