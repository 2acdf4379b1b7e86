import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import { gradients, tones, type Tone } from '#app/theme/index.ts';
import { Icon, type IconName } from './Icon.tsx';

interface Props {
  icon: IconName;
  size?: number;
  tone?: Tone;
}

export function IconTile({ icon, size = 44, tone = 'accent' }: Props) {
  const shape = {
    width: size,
    height: size,
    borderRadius: size / 3,
    alignItems: 'center',
    justifyContent: 'center',
  } as const;
  const glyph = <Icon name={icon} size={size / 2} ink={tones[tone].ink} />;
  return tone === 'accent' ? (
    <LinearGradient {...gradients.soft} style={shape}>
      {glyph}
    </LinearGradient>
  ) : (
    <View style={[shape, { backgroundColor: tones[tone].fill }]}>{glyph}</View>
  );
}
