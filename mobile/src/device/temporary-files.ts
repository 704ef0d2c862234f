import { Directory, Paths } from "expo-file-system";

export const SHARED_DIRECTORY_NAME = "shared";
/** The first three belong to Expo's libraries, which never delete their files. */
const TEMPORARY_DIRECTORY_NAMES = [
  "Camera",
  "ImagePicker",
  "ImageManipulator",
  SHARED_DIRECTORY_NAME,
];

/** Call it only at launch, when no screen holds one of these files. */
export function deleteTemporaryFiles(): void {
  for (const name of TEMPORARY_DIRECTORY_NAMES) {
    try {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    } catch (error) {
      // The app must start regardless, and the next launch tries again.
      console.warn(error);
    }
  }
}
