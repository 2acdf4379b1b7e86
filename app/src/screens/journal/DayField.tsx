import { localDay, type Day } from '@dewprint/core/calendar';
import dayjs from 'dayjs';
import { StyleSheet } from 'react-native';
import { Text } from '#app/components/base/Text.tsx';
import { Wrap } from '#app/components/base/Wrap.tsx';
import { useServices } from '#app/services/index.ts';

interface Props {
  label: string;
  value: Day;
  latest: Day;
  onChange: (day: Day) => void;
}

export function DayField({ label, value, latest, onChange }: Props) {
  const { MomentPicker } = useServices();
  return (
    <Wrap style={styles.row}>
      <Text aria-hidden variant="strong">
        {label}
      </Text>
      <MomentPicker
        label={label}
        mode="date"
        value={dayjs(value).toDate()}
        latest={dayjs(latest).endOf('day').toDate()}
        onChange={(moment) => onChange(localDay(moment))}
      />
    </Wrap>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between' },
});
