import { CommonActions } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { failedWith } from '#app/api/ApiError.ts';
import type { ScreenProps } from '#app/app/routes.ts';
import { ActionButton } from '#app/components/base/ActionButton.tsx';
import { Screen } from '#app/components/base/Screen.tsx';
import { FailureView } from '#app/components/state/FailureView.tsx';
import { showSnackbar } from '#app/store/overlays.ts';
import { useFreshUser } from '#app/store/session/hooks.ts';
import { ScanLimitView } from '../ScanLimitView.tsx';
import { FailedScanView } from './FailedScanView.tsx';
import { ScanProgress } from './ScanProgress.tsx';
import { useScanJob } from './useScanJob.ts';

/** Going back from the report skips these. */
const STEPS_TO_A_REPORT = ['Report', 'SubScore', 'Ingredient', 'Scan', 'Processing'];

export function ProcessingScreen({ navigation, route }: ScreenProps<'Processing'>) {
  const { scanId } = route.params;
  const { scan, uploaded, isUploading, error, retry, cancel } = useScanJob(route.params);
  const refreshUser = useFreshUser();
  const isReady = scan?.status === 'ready';
  const needsPro = failedWith(error, 'pro_required');

  const moveOn = useEffectEvent(() => {
    refreshUser();
    if (needsPro) return navigation.replace('Paywall');
    if (scan?.failReason)
      showSnackbar(`The new photo was not used. ${scan.failTip ?? scan.failReason}`);
    navigation.dispatch((state) => {
      const kept = state.routes.filter(({ name }) => !STEPS_TO_A_REPORT.includes(name));
      return CommonActions.reset({
        ...state,
        index: kept.length,
        routes: [...kept, { name: 'Report', params: { scanId } }],
      });
    });
  });
  useEffect(() => {
    if (isReady || needsPro) moveOn();
  }, [isReady, needsPro]);

  const stop = () =>
    void cancel().catch(
      () => scan && showSnackbar('No connection, so the scan may still finish in History'),
    );

  // Android's back button and the iOS swipe leave too. An upload that went on unseen would later
  // empty the draft, with any photo added since.
  const stopUploading = useEffectEvent(() => isUploading && stop());
  useEffect(() => navigation.addListener('beforeRemove', () => stopUploading()), [navigation]);

  function cancelAndLeave() {
    stop();
    navigation.goBack();
  }

  if (failedWith(error, 'scan_limit')) {
    return (
      <Screen>
        <ScanLimitView resetAt={error.resetAt} />
      </Screen>
    );
  }
  if (error && !needsPro && !failedWith(error, 'cancelled')) {
    return (
      <Screen>
        <FailureView
          error={error}
          detail="Nothing is lost: you can also come back to this scan later."
          onRetry={retry}
        />
      </Screen>
    );
  }
  if (scan?.status === 'failed') return <FailedScanView scan={scan} onRetry={retry} />;
  return (
    <Screen
      back={false}
      footer={<ActionButton label="Cancel" kind="secondary" onPress={cancelAndLeave} />}
    >
      <ScanProgress
        stage={isReady ? 'analysing' : (scan?.stage ?? 'uploading')}
        uploaded={uploaded}
      />
      {scan && (
        <ActionButton
          label="Finish in the background"
          kind="plain"
          compact
          onPress={() => navigation.popTo('Tabs', { screen: 'History' })}
        />
      )}
    </Screen>
  );
}
