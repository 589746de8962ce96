export const share = {
  shareImage: 'Share image',
  unavailable: 'Sharing isn’t available on this phone. A screenshot works too.',
  exportFailed: 'We couldn’t make the image. Check that your phone has free space, then try again.',
  title: 'Share',
  variantLabel: 'Card style',
  variants: { classic: 'Classic', neon: 'Neon', sticker: 'Sticker' },
  missing: { title: 'This run is gone', message: 'It was deleted, so there’s nothing to share.' },
  card: {
    weekdayRun: '{{weekday}} run',
    units: { km: 'Kilometres', mi: 'Miles' },
    paceByUnit: { km: 'Pace, km by km', mi: 'Pace, mile by mile' },
    fastest: 'Fastest {{pace}}',
    streak: 'Streak',
    days_one: '{{count}} day',
    days_other: '{{count}} days',
    bests: {
      '1k': 'My fastest 1K',
      '5k': 'My fastest 5K',
      '10k': 'My fastest 10K',
      half: 'My fastest half',
      marathon: 'My fastest marathon',
    },
  },
  photo: {
    promptTitle: 'Your photo goes here',
    promptMessage:
      'Pick one and put the sticker where you like. The photo’s location is never shared.',
    choose: 'Choose a photo',
    change: 'Change photo',
    failed: 'We couldn’t open that photo. Try another one.',
    deniedTitle: 'Photo access is off',
    deniedMessage:
      'Allow Photos for Pacelight in Settings to put the sticker on your own picture. Classic and Neon work without it.',
  },
  sticker: {
    hint: 'Drag to move, pinch to resize',
    move: 'Move sticker to the next position',
    shrink: 'Make sticker smaller',
    enlarge: 'Make sticker larger',
    anchors: {
      bottomLeft: 'Bottom left',
      topLeft: 'Top left',
      topRight: 'Top right',
      bottomRight: 'Bottom right',
      center: 'Centre',
    },
  },
};
