import { describe, expect, it } from 'vitest';

import { bindUnits, splitFigure } from './unitText';

describe('bindUnits', () => {
  it('puts a no-break space between a number and its unit symbol', () => {
    expect(bindUnits('Run 25 km, with 60 g/h')).toBe('Run 25\u00A0km, with 60\u00A0g/h');
  });

  it('leaves the space before a longer word', () => {
    expect(bindUnits('3 koşu, 2 runs')).toBe('3 koşu, 2 runs');
  });
});

describe('splitFigure', () => {
  it('marks each unit of a duration', () => {
    expect(splitFigure('1 h 12 min')).toEqual([
      { text: '1', isUnit: false },
      { text: ' h', isUnit: true },
      { text: ' 12', isUnit: false },
      { text: ' min', isUnit: true },
    ]);
  });

  it.each(['By feel', '13 Şub', '4:52–5:02'])('finds no unit in "%s"', (figure) => {
    expect(splitFigure(figure)).toEqual([{ text: figure, isUnit: false }]);
  });
});
