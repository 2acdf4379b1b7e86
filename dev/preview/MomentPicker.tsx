import type { MomentPickerProps } from '@dewprint/app/services/index.ts';
import { colours, corners, MIN_TOUCH, spacing, typeScale } from '@dewprint/app/theme/index.ts';
import { localDay } from '@dewprint/core/calendar';
import dayjs from 'dayjs';

export function MomentPicker({ label, mode, value, latest, onChange }: MomentPickerProps) {
  const parts = { date: localDay(value), time: dayjs(value).format('HH:mm') };
  return (
    <input
      type={mode}
      aria-label={label}
      value={parts[mode]}
      max={latest && localDay(latest)}
      required
      onChange={({ target }) => {
        const picked = { ...parts, [mode]: target.value };
        if (target.validity.valid) onChange(new Date(`${picked.date}T${picked.time}`));
      }}
      style={{
        minHeight: MIN_TOUCH,
        padding: `0 ${spacing.md}px`,
        border: 0,
        borderRadius: corners.field,
        background: colours.soft,
        color: colours.ink,
        font: `15px ${typeScale.strong.fontFamily}`,
      }}
    />
  );
}
