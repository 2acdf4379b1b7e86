import { Text as NativeText, type TextProps } from 'react-native';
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
  return (
    <NativeText
      maxFontSizeMultiplier={Math.max(1, Math.min(2, LARGEST_SIZE / type.fontSize))}
      style={[type, { color: inks[ink] }, centred && { textAlign: 'center' }, style]}
      {...rest}
    />
  );
}
