/** Hands content to other apps. */
export interface ShareSheet {
  shareText(text: string): Promise<void>;
  /** `path` is a `FileSystem` path; its last component is the name that the recipient sees. */
  shareFile(path: string, mimeType: string): Promise<void>;
  /** Opens `url` in the browser or in the app that handles it. */
  openUrl(url: string): Promise<void>;
}
