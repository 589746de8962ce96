export interface LinkService {
  openUrl: (url: string) => Promise<void>;
  /** Opens Pacelight's page in the system settings. */
  openAppSettings: () => Promise<void>;
}
