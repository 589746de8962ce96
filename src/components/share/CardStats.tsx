import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardText } from './CardText';
import { CardView } from './CardView';
import type { CardStat } from './describeRunCard';

interface CardStatsProps {
  stats: CardStat[];
  valueSize: number;
  labelSize: number;
  valueColor?: string;
  labelColor: string;
  isCentered?: boolean;
}

const FULL_ROW_COUNT = 3;

export function CardStats(props: CardStatsProps): ReactElement {
  const { stats, valueSize, labelSize, valueColor, labelColor, isCentered = false } = props;
  const align = isCentered ? 'center' : 'left';
  return (
    <CardView
      style={[
        styles.row,
        stats.length === FULL_ROW_COUNT ? styles.fullRow : styles.shortRow,
        isCentered && styles.centeredRow,
      ]}
    >
      {stats.map(({ label, value }) => (
        <View key={label}>
          <CardText size={labelSize} face="mono" color={labelColor} align={align}>
            {label}
          </CardText>
          <CardText size={valueSize} face="bold" color={valueColor} align={align}>
            {value}
          </CardText>
        </View>
      ))}
    </CardView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  fullRow: { justifyContent: 'space-between' },
  shortRow: { gap: 40 },
  centeredRow: { justifyContent: 'space-evenly', gap: 0 },
});
