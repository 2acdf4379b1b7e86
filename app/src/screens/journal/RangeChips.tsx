import type { TrendRange } from '@dewprint/core/insights';
import { ChoiceChip } from '#app/components/base/ChoiceChip.tsx';
import { Wrap } from '#app/components/base/Wrap.tsx';

const RANGES: [TrendRange, string][] = [
  ['month', '30 days'],
  ['quarter', '90 days'],
  ['year', '1 year'],
];

interface Props {
  isChosen: (range: TrendRange) => boolean;
  onChoose: (range: TrendRange) => void;
}

export function RangeChips({ isChosen, onChoose }: Props) {
  return (
    <Wrap role="radiogroup" aria-label="Period">
      {RANGES.map(([range, label]) => (
        <ChoiceChip
          key={range}
          role="radio"
          label={label}
          selected={isChosen(range)}
          onPress={() => onChoose(range)}
        />
      ))}
    </Wrap>
  );
}
