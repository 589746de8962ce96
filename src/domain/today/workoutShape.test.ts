import { expect, it } from 'vitest';

import { createSingleBlock } from '../workouts/blocks';
import { mergeEasyBlocks } from './workoutShape';

it('merges easy blocks on the same side of the work only', () => {
  const { blocks } = mergeEasyBlocks({
    name: { key: 'tempo' },
    reason: { key: 'tempoContinuous' },
    paceZone: 4,
    blocks: [
      createSingleBlock('warmUp', 2, 2),
      createSingleBlock('work', 6, 4),
      createSingleBlock('run', 4, 2),
      createSingleBlock('coolDown', 1.5, 2),
    ],
  });
  expect(blocks.map(({ steps }) => steps[0]?.distanceKm)).toEqual([2, 6, 5.5]);
});
