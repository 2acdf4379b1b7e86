import { PixelRatio, Platform, Text as NativeText, type TextProps } from 'react-native';
import { inks, typeScale, type Ink, type TypeVariant } from '#app/theme/index.ts';

interface Props extends TextProps {
  variant?: TypeVariant;
  ink?: Ink;
  centred?: boolean;
}

/** Large system text doubles body copy, but a title that doubled would not fit a word on a line. */
const LARGEST_SIZE = 36;

export function Text({ variant = 'body', ink = 'ink', centred, style, ...rest }: Props) {
  const type = typeScale[variant];
  const cap = rest.maxFontSizeMultiplier ?? Math.max(1, Math.min(2, LARGEST_SIZE / type.fontSize));
  // Android caps the letters but goes on scaling the line height, so past the cap both are set here.
  const isPastCap =
    Platform.OS === 'android' && rest.allowFontScaling !== false && PixelRatio.getFontScale() > cap;
  return (
    <NativeText
      allowFontScaling={!isPastCap}
      maxFontSizeMultiplier={cap}
      style={[
        type,
        isPastCap && { fontSize: type.fontSize * cap, lineHeight: type.lineHeight * cap },
        { color: inks[ink] },
        centred && { textAlign: 'center' },
        style,
      ]}
      {...rest}
    />
  );
}
