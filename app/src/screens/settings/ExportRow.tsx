import { useMutation } from '@tanstack/react-query';
import { ActivityIndicator } from 'react-native';
import { ApiError } from '#app/api/ApiError.ts';
import { useApi } from '#app/api/useApi.ts';
import { ListRow } from '#app/components/base/ListRow.tsx';
import { useToday } from '#app/hooks/useToday.ts';
import { useServices } from '#app/services/index.ts';
import { showSnackbar } from '#app/store/overlays.ts';
import { useRecordStore } from '#app/store/records/index.ts';
import { colours } from '#app/theme/index.ts';

export function ExportRow() {
  const api = useApi();
  const store = useRecordStore();
  const { sharing } = useServices();
  const today = useToday();

  const { mutate, isPending } = useMutation({
    async mutationFn() {
      // The server makes the export, so it must have this phone's latest changes first.
      await store.syncNow();
      const content = JSON.stringify(await api.account.exportAll(), null, 2);
      await sharing.file({ name: `dewprint-${today}.json`, mimeType: 'application/json', content });
    },
    onError: (error) =>
      showSnackbar(
        error instanceof ApiError ? error.message : 'The export could not be saved. Try again.',
      ),
  });

  return (
    <ListRow
      icon="download-outline"
      title="Export all my data"
      detail={isPending ? 'Preparing your file' : 'Every record and report, without photos'}
      trailing={isPending && <ActivityIndicator aria-hidden color={colours.accent} />}
      onPress={() => isPending || mutate()}
    />
  );
}
