import type { SubScore } from '@dewprint/core/report';
import { useState } from 'react';
import { useAppNavigation } from '#app/app/useAppNavigation.ts';
import { ActionButton } from '#app/components/base/ActionButton.tsx';
import { AddPhotoButton } from '../ListActions.tsx';
import { ContainerSheet } from '../product/RebuildSheets.tsx';
import { RefreshButton } from '../RefreshButton.tsx';
import type { OpenReport } from '../useOpenReport.ts';

/** What the user can do to have a sub-score judged, or judged afresh. */
export function NextStep({ scan, report, subScore }: OpenReport & { subScore: SubScore }) {
  const navigation = useAppNavigation();
  const [isChoosing, setChoosing] = useState(false);
  switch (subScore.key) {
    case 'packaging':
      return (
        <>
          <ActionButton
            label={`${report.container ? 'Change' : 'Choose'} the container`}
            kind="secondary"
            compact
            onPress={() => setChoosing(true)}
          />
          {isChoosing && <ContainerSheet report={report} onClose={() => setChoosing(false)} />}
        </>
      );
    case 'marketing':
      // The pack's front can only be read together with a photo of its list.
      return subScore.score === null && scan.photoCount > 0 && <AddPhotoButton scan={scan} />;
    case 'routineFit':
      return (
        <>
          <RefreshButton scanId={scan.id} label="Score again for today" />
          <ActionButton
            label="Open Routines"
            kind="plain"
            compact
            onPress={() => navigation.popTo('Tabs', { screen: 'Routines' })}
          />
        </>
      );
    default:
      return null;
  }
}
