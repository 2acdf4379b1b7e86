import { useState } from 'react';
import type { ScreenProps } from '#app/app/routes.ts';
import { ActionButton } from '#app/components/base/ActionButton.tsx';
import { IconButton } from '#app/components/base/IconButton.tsx';
import { Notice } from '#app/components/base/Notice.tsx';
import { Screen } from '#app/components/base/Screen.tsx';
import { AddToRoutineSheet } from '#app/components/domain/AddToRoutineSheet.tsx';
import { Disclaimer } from '#app/components/domain/Disclaimer.tsx';
import { RefusedNotice } from '#app/components/domain/RefusedNotice.tsx';
import { SuspectNotice } from '#app/components/domain/SuspectNotice.tsx';
import {
  DeleteScansSheet,
  ProductUseCard,
  RescanNotice,
  ShelfCard,
  useShareReport,
} from '#app/history/index.ts';
import { NoReportScreen } from './NoReportScreen.tsx';
import { AvoidanceVerdict } from './notices/AvoidanceVerdict.tsx';
import { ProfileChangedNotice } from './notices/ProfileChangedNotice.tsx';
import { ReadNotices } from './notices/ReadNotices.tsx';
import { ProductHeader } from './product/ProductHeader.tsx';
import { RefreshButton } from './RefreshButton.tsx';
import { Claims } from './sections/Claims.tsx';
import { IngredientList } from './sections/IngredientList.tsx';
import { KeyIngredients } from './sections/KeyIngredients.tsx';
import { ScoreCard } from './sections/ScoreCard.tsx';
import { SubScores } from './sections/SubScores.tsx';
import { useOpenReport } from './useOpenReport.ts';

export function ReportScreen({ route, navigation }: ScreenProps<'Report'>) {
  const { scanId } = route.params;
  const open = useOpenReport(scanId);
  const share = useShareReport(scanId);
  const [sheet, setSheet] = useState<'add' | 'delete' | null>(null);
  if (!open) return <NoReportScreen />;
  const { scan, report } = open;

  return (
    <Screen
      title="Report"
      actions={<IconButton icon="share-outline" label="Share" ink="accent" onPress={share} />}
      footer={<ActionButton label="Add to routine" icon="add" onPress={() => setSheet('add')} />}
    >
      <ProductHeader {...open} />
      <RefusedNotice kind="scans" recordKey={scanId} />
      {report.alerts.map((alert) => (
        <Notice key={alert} tone="poor" title="Before you use this" detail={alert} />
      ))}
      <AvoidanceVerdict {...open} />
      <RescanNotice scanId={scanId} />
      <SuspectNotice scanId={scanId} />
      <ReadNotices {...open} />
      <ProfileChangedNotice {...open} />
      <ScoreCard {...open} />
      <KeyIngredients {...open} />
      <SubScores {...open} />
      <Claims {...open} />
      <IngredientList {...open} />
      <ShelfCard scanId={scanId} />
      <ProductUseCard scanId={scanId} />
      <Disclaimer />
      <RefreshButton scanId={scanId} label="Score again for today" />
      <ActionButton
        label="Delete"
        icon="trash-outline"
        kind="danger"
        compact
        onPress={() => setSheet('delete')}
      />
      {sheet === 'delete' && (
        <DeleteScansSheet
          scanIds={[scanId]}
          onClose={() => setSheet(null)}
          onDeleted={() => navigation.goBack()}
        />
      )}
      {sheet === 'add' && (
        <AddToRoutineSheet
          scanId={scanId}
          name={scan.productName}
          bestSlot={report.bestSlot}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
}
