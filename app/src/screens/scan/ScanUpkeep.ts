import { useResumePick } from './capture/useLabelPicker.ts';
import { useEraseOrphanedPhotos } from './usePhotoDraft.ts';

export function ScanUpkeep(): null {
  useResumePick();
  useEraseOrphanedPhotos();
  return null;
}
