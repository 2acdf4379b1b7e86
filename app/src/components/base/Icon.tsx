import Ionicons from '@expo/vector-icons/Ionicons';
import { inks, type Ink } from '#app/theme/index.ts';

export type IconName = keyof typeof Ionicons.glyphMap;

export const iconFont = Ionicons.font;

interface Props {
  name: IconName;
  size?: number;
  ink?: Ink;
}

/** Decoration only: the text or label beside it carries the meaning. */
export function Icon({ name, size = 24, ink = 'ink' }: Props) {
  return <Ionicons aria-hidden name={name} size={size} color={inks[ink]} />;
}
