import { fireEvent, render, screen } from '@testing-library/react-native';

import { BarChart } from './BarChart';

function renderChart(barCount: number) {
  const bars = Array.from({ length: barCount }, (_, index) => ({
    value: 20 + index,
    description: `Week ${index + 1}`,
  }));
  render(
    <BarChart
      bars={bars}
      summary="Weekly distance"
      caption="All weeks"
      formatAxisValue={String}
      axisLabels={[]}
    />,
  );
  fireEvent(screen.getByTestId('bar-chart-plot'), 'layout', {
    nativeEvent: { layout: { width: 312 } },
  });
}

function tapPlot(locationX: number) {
  fireEvent(screen.getByTestId('bar-chart-plot'), 'responderRelease', {
    nativeEvent: { locationX },
  });
}

describe('BarChart', () => {
  it('exposes its summary to screen readers', () => {
    renderChart(12);
    expect(screen.getByRole('img', { name: 'Weekly distance' })).toBeOnTheScreen();
  });

  it.each([
    [1, 300, 'Week 1'],
    [104, 151, 'Week 51'],
    [104, 312, 'Week 104'],
  ])('describes the tapped bar among %d at x = %d', (barCount, locationX, expected) => {
    renderChart(barCount);
    tapPlot(locationX);
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('restores the caption on a second tap of the same bar', () => {
    renderChart(12);
    tapPlot(10);
    tapPlot(10);
    expect(screen.getByText('All weeks')).toBeOnTheScreen();
  });
});
