export interface SharingService {
  isAvailable: () => Promise<boolean>;
  /** Resolves when the share sheet closes. The system does not report whether it was cancelled. */
  sharePng: (uri: string, dialogTitle: string) => Promise<void>;
}
