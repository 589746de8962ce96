import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CardText } from './CardText';
import { CardView } from './CardView';
import type { CardChart } from './describeRunCard';

interface ChartCaptionProps {
  chart: CardChart;
  color: string;
  fastestColor?: string;
}

export function ChartCaption({
  chart,
  color,
  fastestColor = color,
}: ChartCaptionProps): ReactElement {
  return (
    <CardView style={styles.row}>
      <CardText size={9} face="mono" color={color}>
        {chart.label}
      </CardText>
      <CardText size={9} face="mono" color={fastestColor}>
        {chart.fastestLabel}
      </CardText>
    </CardView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
});
