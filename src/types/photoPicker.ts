export type PhotoPickResult =
  { status: 'picked'; uri: string } | { status: 'cancelled' } | { status: 'denied' };

export interface PhotoPickerService {
  pickPhoto: () => Promise<PhotoPickResult>;
}
