import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import Svg, { Line, Rect } from 'react-native-svg';
import { colours } from '#app/theme/index.ts';

/** A bar's parts from the bottom up, as shares of the full height. */
export type Bar = { share: number; colour: string }[];

interface Props {
  bars: readonly Bar[];
  width: number;
  height: number;
  /** Places for upright dashed lines, as shares of the width. */
  marks: readonly number[];
}

const GAP_SHARE = 0.3;
const FULL = 100;

/** Stacked bars on pale tracks, without axes, so that several strips line up on one time scale. */
export function BarStrip({ bars, width, height, marks }: Props) {
  const pitch = width / bars.length;
  const gap = pitch * GAP_SHARE;
  const stackData = bars.map((parts) => ({
    stacks: parts.map(({ share, colour }) => ({ value: share * FULL, color: colour })),
  }));
  return (
    <View aria-hidden style={[styles.strip, { width, height }]}>
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        {bars.map((_, index) => (
          <Rect
            key={index}
            x={index * pitch + gap / 2}
            width={pitch - gap}
            height={height}
            fill={colours.page}
          />
        ))}
      </Svg>
      <BarChart
        stackData={stackData}
        maxValue={FULL}
        width={width}
        height={height}
        barWidth={pitch - gap}
        spacing={gap}
        initialSpacing={gap / 2}
        endSpacing={0}
        yAxisLabelWidth={0}
        yAxisThickness={0}
        yAxisExtraHeight={0}
        xAxisThickness={0}
        hideAxesAndRules
        disablePress
        disableScroll
      />
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        {marks.map((place) => (
          <Line
            key={place}
            x1={place * width}
            x2={place * width}
            y2={height}
            stroke={colours.ink}
            strokeDasharray="2 3"
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { overflow: 'hidden', pointerEvents: 'none' },
});
