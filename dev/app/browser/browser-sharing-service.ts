import type { SharingService } from "@dogear/mobile/src/device/sharing/sharing-service";

/** Downloads the file in place of opening a share sheet. */
export const browserSharingService: SharingService = {
  async shareFile({ fileName, mimeType, bytes }) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([bytes as BlobPart], { type: mimeType }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
