/** Clips are addressed by name, because the path of an iOS app's container changes with updates. */
export interface ClipFiles {
  /** Moves a temporary recording into the account's directory and returns its name there. */
  saveClip: (accountId: string, recordingUri: string) => Promise<string>;
  /** Returns null when the file no longer exists. */
  getClipUri: (accountId: string, clipName: string) => string | null;
  deleteClip: (accountId: string, clipName: string) => void;
  deleteAccountClips: (accountId: string) => void;
  /** Deletes every temporary recording, including one that an interruption left without a URI. */
  deleteRecordings: () => void;
}
