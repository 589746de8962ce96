/** `undetermined` means that the system prompt can still be shown; `denied` that it cannot. */
export type PermissionState = 'granted' | 'undetermined' | 'denied';
