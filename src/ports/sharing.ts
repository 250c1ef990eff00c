export interface SharedFile {
  /** From `Files.openUrl`. */
  url: string;
  /** The name that the receiver sees, with its extension. Must be safe as a file name. */
  fileName: string;
  mimeType: string;
}

export interface Sharing {
  /** Opens the share sheet, or downloads the file where there is none. Dismissal is not an error. */
  shareFile(file: SharedFile): Promise<void>;
  /** Removes any temporary copy that `shareFile` left for its receiver. */
  deleteCopies(): Promise<void>;
}
