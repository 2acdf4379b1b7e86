import { scanEditSchema, type Scan } from '@dewprint/core/records';
import { ActionButton } from '#app/components/base/ActionButton.tsx';
import { FailureNotice } from '#app/components/base/Notice.tsx';
import { Sheet } from '#app/components/base/Sheet.tsx';
import { TextField } from '#app/components/base/TextField.tsx';
import { useForm } from '#app/hooks/useForm.ts';
import { trySaving } from '#app/lib/trySaving.ts';
import { showSnackbar } from '#app/store/overlays.ts';
import { useRecordStore } from '#app/store/records/index.ts';

const renameSchema = scanEditSchema.pick({ productName: true });

export function RenameSheet({ scan, onClose }: { scan: Scan; onClose: () => void }) {
  const store = useRecordStore();
  const save = (edit: { productName: string }) => store.save('scans', { id: scan.id, ...edit });
  const form = useForm(renameSchema, { productName: scan.productName }, (edit) => {
    save(edit);
    return Promise.resolve(onClose());
  });

  function dismiss() {
    const typed = renameSchema.safeParse(form.values).data;
    if (typed && typed.productName !== scan.productName) {
      showSnackbar('The new name was not saved', {
        label: 'Save it',
        onPress: () => trySaving(() => save(typed)),
      });
    }
    onClose();
  }

  return (
    <Sheet title="Rename" onClose={dismiss}>
      <TextField
        label="Product name"
        autoFocus
        selectTextOnFocus
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={form.submit}
        {...form.field('productName')}
      />
      <FailureNotice error={form.failure} />
      <ActionButton label="Save" onPress={form.submit} />
    </Sheet>
  );
}
