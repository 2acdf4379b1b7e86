import { historyCsv, shareText } from '@dewprint/core/history';
import { useToday } from '#app/hooks/useToday.ts';
import { useServices } from '#app/services/index.ts';
import { showSnackbar } from '#app/store/overlays.ts';
import { useRecordStore } from '#app/store/records/index.ts';
import { useAvoidances, useLinks } from './hooks.ts';

const sayItFailed = () => showSnackbar('That could not be shared. Try again.');

export function useShareReport(scanId: string): () => void {
  const { sharing } = useServices();
  const store = useRecordStore();
  const avoidances = useAvoidances();
  return () => {
    const scan = store.get('scans', scanId);
    const report = store.readReport(scanId);
    if (scan && report) sharing.text(shareText(scan, report, avoidances)).catch(sayItFailed);
  };
}

export function useExportHistory(): () => void {
  const { sharing } = useServices();
  const store = useRecordStore();
  const avoidances = useAvoidances();
  const linksOf = useLinks();
  const today = useToday();
  return () => {
    const reportOf = (scanId: string) => store.readReport(scanId);
    const content = historyCsv(store.list('scans'), { avoidances, linksOf, reportOf });
    sharing
      .file({ name: `dewprint-history-${today}.csv`, mimeType: 'text/csv', content })
      .catch(sayItFailed);
  };
}
