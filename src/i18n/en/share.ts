export const share = {
  shareImage: 'Share image',
  unavailable: 'Sharing isn’t available on this phone. A screenshot works too.',
  exportFailed: 'We couldn’t make the image. Check that your phone has free space, then try again.',
};
