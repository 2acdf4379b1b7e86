import type { RoutineStep } from '@dewprint/core/records';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '#app/components/base/IconButton.tsx';
import { ListRow } from '#app/components/base/ListRow.tsx';
import { Touchable } from '#app/components/base/Touchable.tsx';
import { StepBadge } from '#app/components/domain/StepBadge.tsx';
import { UnsentMark } from '#app/components/domain/UnsentMark.tsx';
import { useIsCramped } from '#app/hooks/useIsCramped.ts';
import { spacing } from '#app/theme/index.ts';

interface Props {
  step: RoutineStep;
  place: number;
  onEdit: () => void;
  onMoveUp: (() => void) | null;
  onMoveDown: (() => void) | null;
}

export function EditableStepRow({ step, place, onEdit, onMoveUp, onMoveDown }: Props) {
  const isCramped = useIsCramped();
  const arrow = (direction: 'up' | 'down', onMove: Props['onMoveUp']) => (
    <IconButton
      icon={`chevron-${direction}`}
      label={`Move ${step.name} ${direction}`}
      ink="accent"
      disabled={!onMove}
      onPress={() => onMove?.()}
    />
  );
  return (
    <View style={styles.row}>
      <Touchable aria-label={`Edit ${step.name}`} onPress={onEdit} style={styles.step}>
        <ListRow
          title={step.name}
          titleLines={3}
          detail={step.note}
          leading={!isCramped && <StepBadge place={place} />}
          trailing={<UnsentMark kind="steps" recordKey={step.id} />}
        />
      </Touchable>
      {arrow('up', onMoveUp)}
      {arrow('down', onMoveDown)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  step: { flex: 1 },
});
