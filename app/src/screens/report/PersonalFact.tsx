import { IconCaption } from '#app/components/base/IconCaption.tsx';

/** A line that is about this user, and would differ for another. */
export function PersonalFact({ fact }: { fact: string }) {
  return <IconCaption text={fact} icon="person-circle-outline" iconSize={18} ink="accent" />;
}
