import type { Area } from '#app/app/routes.ts';
import type { Photo } from '#app/services/photos.ts';
import { CorrectionScreen } from './correction/CorrectionScreen.tsx';
import { CropScreen } from './crop/CropScreen.tsx';
import { ProcessingScreen } from './processing/ProcessingScreen.tsx';
import type { ScanJob } from './processing/useScanJob.ts';
import { ScanScreen } from './capture/ScanScreen.tsx';
import { ScanUpkeep } from './ScanUpkeep.ts';
import { TypedListScreen } from './TypedListScreen.tsx';

export type ScanRoutes = {
  /** `addTo` is the scan that the photos are added to; without it they make a new one. */
  Scan: { addTo?: string } | undefined;
  Crop: { photo: Photo; addTo?: string };
  TypedList: undefined;
  Processing: ScanJob;
  Correction: { scanId: string };
};

export const scanArea: Area = {
  screens: {
    Scan: ScanScreen,
    Crop: CropScreen,
    TypedList: TypedListScreen,
    Processing: ProcessingScreen,
    Correction: CorrectionScreen,
  },
  Upkeep: ScanUpkeep,
};
