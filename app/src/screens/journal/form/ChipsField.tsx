import { ChoiceChip } from '#app/components/base/ChoiceChip.tsx';
import { Section } from '#app/components/base/Section.tsx';
import { Wrap } from '#app/components/base/Wrap.tsx';
import { toggled } from '#app/lib/toggled.ts';

interface Props<Value extends string> {
  title: string;
  titles: Record<Value, string>;
  chosen: readonly Value[];
  onChange: (chosen: Value[]) => void;
}

export function ChipsField<Value extends string>({
  title,
  titles,
  chosen,
  onChange,
}: Props<Value>) {
  return (
    <Section title={title}>
      <Wrap role="group" aria-label={title}>
        {(Object.keys(titles) as Value[]).map((value) => (
          <ChoiceChip
            key={value}
            label={titles[value]}
            selected={chosen.includes(value)}
            onPress={() => onChange(toggled(chosen, value))}
          />
        ))}
      </Wrap>
    </Section>
  );
}
