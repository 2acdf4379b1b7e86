import { BAND_STARTS, bandOf, BANDS } from '@dewprint/core/report';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Text } from '#app/components/base/Text.tsx';
import { colours, tones } from '#app/theme/index.ts';

const RADIUS = 96;
const STROKE = 12;
const KNOB = 10;
const MARGIN = KNOB + 3;
const CENTRE = RADIUS + MARGIN;
/** Room for the round ends between two bands, in points of score. */
const GAP = 2.6;

function pointAt(score: number) {
  const angle = (Math.PI * score) / 100;
  return { x: CENTRE - RADIUS * Math.cos(angle), y: CENTRE - RADIUS * Math.sin(angle) };
}

function arc(from: number, to: number): string {
  const [start, end] = [pointAt(from), pointAt(to)];
  return `M ${start.x} ${start.y} A ${RADIUS} ${RADIUS} 0 0 1 ${end.x} ${end.y}`;
}

/** A half ring of the three bands, with a knob at the score. */
export function ScoreGauge({ score }: { score: number }) {
  const band = bandOf(score);
  const knob = pointAt(score);
  return (
    <View accessible role="img" aria-label={`Overall score ${score} out of 100`}>
      <Svg width={2 * CENTRE} height={CENTRE + MARGIN}>
        {BANDS.map((each, index) => {
          const better = BANDS[index - 1];
          const from = BAND_STARTS[each] > 0 ? BAND_STARTS[each] + GAP : 0;
          return (
            <Path
              key={each}
              d={arc(from, better ? BAND_STARTS[better] - GAP : 100)}
              fill="none"
              stroke={each === band ? tones[each].mark : tones[each].fill}
              strokeWidth={STROKE}
              strokeLinecap="round"
            />
          );
        })}
        <Circle
          cx={knob.x}
          cy={knob.y}
          r={KNOB}
          fill={colours.white}
          stroke={tones[band].mark}
          strokeWidth={5}
        />
      </Svg>
      <View style={styles.figure}>
        <Text variant="figure">{score}</Text>
        <Text variant="caption" ink="secondary" maxFontSizeMultiplier={1.2}>
          out of 100
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { position: 'absolute', left: 0, right: 0, bottom: 0, alignItems: 'center' },
});
