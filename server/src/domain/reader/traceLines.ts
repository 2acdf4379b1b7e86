import type { CoreMap } from './detection/coreMap.ts';
import { traceCores } from './detection/traceCores.ts';
import type { View } from './image/view.ts';
import { assembleLines } from './layout/assembleLines.ts';
import { splitColumns } from './layout/columns.ts';
import type { Track } from './layout/track.ts';
import { splitAtGaps } from './strip/inkAlong.ts';

/** The whole lines on a detector's map, each within one column. */
export const traceLines = (view: View, map: CoreMap): Track[] =>
  splitColumns(assembleLines(traceCores(map)), (line) => splitAtGaps(view, line));
