import type { Slot } from '@dewprint/core/records';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '#app/components/base/ActionButton.tsx';
import { ListRow } from '#app/components/base/ListRow.tsx';
import { RowList } from '#app/components/base/RowList.tsx';
import { Sheet } from '#app/components/base/Sheet.tsx';
import { Text } from '#app/components/base/Text.tsx';
import { StepBadge } from '#app/components/domain/StepBadge.tsx';
import { useServices } from '#app/services/index.ts';
import { colours, corners, spacing } from '#app/theme/index.ts';
import { wordingOf } from './plan.ts';

const WAY_TO_ALLOW = ['Open settings', 'Choose Notifications', 'Turn them on, then come back'];

interface Props {
  sampleSlot: Slot;
  isRefused: boolean;
  onAsk: () => void;
  onClose: () => void;
}

export function PermissionSheet({ sampleSlot, isRefused, onAsk, onClose }: Props) {
  const { openSettings } = useServices();
  return (
    <Sheet
      title={isRefused ? 'Notifications are turned off' : 'Reminders need notifications'}
      onClose={onClose}
      footer={
        <ActionButton
          label={isRefused ? 'Open settings' : 'Continue'}
          onPress={isRefused ? openSettings : onAsk}
        />
      }
    >
      {isRefused ? <WayToAllow /> : <Sample slot={sampleSlot} />}
    </Sheet>
  );
}

function Sample({ slot }: { slot: Slot }) {
  const { title, body } = wordingOf(slot);
  return (
    <>
      <Text>
        Your phone will ask next. You get one a day for each reminder that you turn on, and nothing
        else.
      </Text>
      <View style={styles.sample}>
        <ListRow icon="notifications-outline" title={title} detail={body} />
      </View>
    </>
  );
}

function WayToAllow() {
  return (
    <>
      <Text>Dewprint can’t remind you until your phone allows its notifications.</Text>
      <RowList>
        {WAY_TO_ALLOW.map((step, index) => (
          <ListRow key={step} title={step} leading={<StepBadge place={index + 1} />} />
        ))}
      </RowList>
    </>
  );
}

const styles = StyleSheet.create({
  sample: {
    paddingHorizontal: spacing.md,
    borderRadius: corners.button,
    backgroundColor: colours.page,
  },
});
