import { describeDeletion } from '@dewprint/core/history';
import { countOf } from '@dewprint/core/text';
import { ActionButton } from '#app/components/base/ActionButton.tsx';
import { ListRow } from '#app/components/base/ListRow.tsx';
import { RowList } from '#app/components/base/RowList.tsx';
import { Sheet } from '#app/components/base/Sheet.tsx';
import { Text } from '#app/components/base/Text.tsx';
import { trySaving } from '#app/lib/trySaving.ts';
import { showSnackbar } from '#app/store/overlays.ts';
import { useRecordStore } from '#app/store/records/index.ts';
import { useLinks } from './hooks.ts';

const LOOKS = {
  scans: { icon: 'trash-outline', tone: 'poor' },
  steps: { icon: 'list-circle-outline', tone: 'accent' },
  journal: { icon: 'book-outline', tone: 'accent' },
} as const;

interface Props {
  scanIds: readonly string[];
  /** Called whenever the sheet is done with, also just before `onDeleted`. */
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeleteScansSheet({ scanIds, onClose, onDeleted }: Props) {
  const store = useRecordStore();
  const linksOf = useLinks();
  const scans = scanIds.flatMap((id) => store.get('scans', id) ?? []);
  const { names, consequences } = describeDeletion(scans, linksOf);
  const isOne = scans.length === 1;
  const several = countOf(scans.length, 'scan');

  function deleteScans() {
    onClose();
    if (!trySaving(() => store.remove('scans', ...scanIds))) return;
    showSnackbar(isOne ? 'Scan deleted' : `${several} deleted`);
    onDeleted?.();
  }

  return (
    <Sheet
      title={isOne ? 'Delete this scan?' : `Delete ${several}?`}
      onClose={onClose}
      footer={
        <>
          <ActionButton
            label={isOne ? 'Delete scan' : `Delete ${several}`}
            kind="danger"
            onPress={deleteScans}
          />
          <ActionButton label="Cancel" kind="plain" onPress={onClose} />
        </>
      }
    >
      <Text>{names}</Text>
      <RowList>
        {consequences.map(({ about, title, detail }) => (
          <ListRow key={about} {...LOOKS[about]} title={title} detail={detail} />
        ))}
      </RowList>
    </Sheet>
  );
}
