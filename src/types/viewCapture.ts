import type { View } from 'react-native';

export interface ViewCaptureService {
  /**
   * Renders `view` at its layout size times the pixel ratio, ignoring its ancestors' transforms.
   * Returns the URI of a temporary PNG, which the next capture deletes.
   */
  capturePng: (view: View) => Promise<string>;
}
