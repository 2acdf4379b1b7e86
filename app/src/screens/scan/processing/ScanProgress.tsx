import { SCAN_STAGES, type ScanStage } from '@dewprint/core/records';
import { useEffect } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Defs, LinearGradient, Stop } from 'react-native-svg';
import { Icon } from '#app/components/base/Icon.tsx';
import { ListRow } from '#app/components/base/ListRow.tsx';
import { Panel } from '#app/components/base/Panel.tsx';
import { RowList } from '#app/components/base/RowList.tsx';
import { Text } from '#app/components/base/Text.tsx';
import { TickMark } from '#app/components/base/TickMark.tsx';
import { useAnnouncement } from '#app/hooks/useAnnouncement.ts';
import { colours, spacing } from '#app/theme/index.ts';

const STAGES = {
  uploading: { title: 'Uploading', icon: 'cloud-upload-outline' },
  reading: { title: 'Reading label', icon: 'scan-outline' },
  analysing: { title: 'Analysing', icon: 'flask-outline' },
} as const;

const RING = 144;
const RING_LINE = { cx: RING / 2, cy: RING / 2, r: RING / 2 - 6, strokeWidth: 10, fill: 'none' };

export function ScanProgress({ stage, uploaded }: { stage: ScanStage; uploaded: number }) {
  const current = SCAN_STAGES.indexOf(stage);
  useAnnouncement(STAGES[stage].title);
  return (
    <View style={styles.progress}>
      <View accessible role="progressbar" aria-label={STAGES[stage].title} style={styles.ring}>
        <SpinningArc />
        <Icon name={STAGES[stage].icon} size={44} ink="accent" />
      </View>
      <Text role="heading" variant="title" centred>
        Preparing your report
      </Text>
      <Panel tight>
        <RowList>
          {SCAN_STAGES.map((name, index) => (
            <ListRow
              key={name}
              title={STAGES[name].title}
              leading={
                index === current ? (
                  <ActivityIndicator aria-hidden color={colours.accent} style={styles.mark} />
                ) : (
                  <TickMark ticked={index < current} />
                )
              }
              trailing={
                name === 'uploading' &&
                index === current &&
                uploaded > 0 && <Text ink="secondary">{Math.round(uploaded * 100)}%</Text>
              }
            />
          ))}
        </RowList>
      </Panel>
    </View>
  );
}

function SpinningArc() {
  const degrees = useSharedValue(0);
  useEffect(
    () => degrees.set(withRepeat(withTiming(360, { duration: 1400, easing: Easing.linear }), -1)),
    [degrees],
  );
  const spin = useAnimatedStyle(() => ({ transform: [{ rotate: `${degrees.get()}deg` }] }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, spin]}>
      <Svg width={RING} height={RING}>
        <Defs>
          <LinearGradient id="arc">
            <Stop offset={0} stopColor={colours.pink} />
            <Stop offset={1} stopColor={colours.violet} />
          </LinearGradient>
        </Defs>
        <Circle {...RING_LINE} stroke={colours.divider} />
        <Circle
          {...RING_LINE}
          stroke="url(#arc)"
          strokeLinecap="round"
          strokeDasharray={[RING * 1.3, RING * 3]}
        />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  progress: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl },
  ring: {
    width: RING,
    height: RING,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  mark: { width: 26, height: 26 },
});
