import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps } from '#app/app/routes.ts';
import { IconButton } from '#app/components/base/IconButton.tsx';
import { FailureNotice } from '#app/components/base/Notice.tsx';
import { Screen } from '#app/components/base/Screen.tsx';
import { NeedsConnectionView } from '#app/components/state/NeedsConnectionView.tsx';
import { useIsConnected } from '#app/hooks/useIsConnected.ts';
import { useOnForeground } from '#app/hooks/useOnForeground.ts';
import { PaywallScreen } from '#app/screens/paywall/index.ts';
import { useIsPro, useUser } from '#app/store/session/hooks.ts';
import { usePhotoDraft } from '../usePhotoDraft.ts';
import { ScanLimitView } from '../ScanLimitView.tsx';
import { CaptureBar } from './CaptureBar.tsx';
import { NoCameraView } from './NoCameraView.tsx';
import { useCameraAccess } from './useCameraAccess.ts';
import { useLabelPicker } from './useLabelPicker.ts';
import { Viewfinder } from './Viewfinder.tsx';
import { WaitingPhotos } from './WaitingPhotos.tsx';

export function ScanScreen(props: ScreenProps<'Scan'>) {
  const isPro = useIsPro();
  const isConnected = useIsConnected();
  const { scansLeft, scansResetAt } = useUser();
  const usesQuota = props.route.params?.addTo === undefined;

  if (!isPro) return <PaywallScreen />;
  if (isConnected && (scansLeft > 0 || !usesQuota)) return <Capture {...props} />;
  return (
    <Screen title="Scan a label">
      {isConnected ? (
        <ScanLimitView resetAt={scansResetAt} />
      ) : (
        <NeedsConnectionView detail="Labels are read on our server. Your past reports are still in History." />
      )}
    </Screen>
  );
}

function Capture({ navigation, route }: ScreenProps<'Scan'>) {
  const addTo = route.params?.addTo;
  const draft = usePhotoDraft(addTo);
  const access = useCameraAccess();
  const isFocused = useIsFocused();
  const camera = useRef<CameraView>(null);
  const [isBroken, setBroken] = useState(false);
  const picker = useLabelPicker(addTo);
  // The app that held the camera may have let go of it.
  useOnForeground(() => setBroken(false));

  const shutter = useMutation({
    mutationFn: async () => {
      const picture = await camera.current?.takePictureAsync({ quality: 1 }).catch(() => undefined);
      if (!picture) throw new Error('The camera could not take the photo. Try again.');
      return { uri: picture.uri, width: picture.width, height: picture.height };
    },
    // A camera that has only just started refuses its first captures.
    retry: 6,
    retryDelay: 300,
    onSuccess: (photo) => navigation.isFocused() && navigation.navigate('Crop', { photo, addTo }),
  });

  const hasCamera = access.state === 'granted' && !isBroken;
  const lacksCamera = access.state === 'refused' || isBroken;
  const canAdd = draft.room > 0 && !shutter.isPending && !picker.isPending;
  const isFirstPhoto = addTo === undefined && draft.names.length === 0;

  return (
    <Screen
      title={addTo ? 'Add a photo' : 'Scan a label'}
      ground="dark"
      scrolls={lacksCamera}
      actions={
        !lacksCamera && (
          <IconButton
            icon="aperture-outline"
            label="Use the phone’s own camera app"
            ink="onDark"
            disabled={!canAdd}
            onPress={() => picker.mutate('takeWithSystemCamera')}
          />
        )
      }
      footer={
        <>
          <FailureNotice error={shutter.error ?? picker.error} />
          <WaitingPhotos
            names={draft.names}
            onRemove={(name) => void draft.remove([name])}
            onRead={() =>
              draft.scanId &&
              navigation.navigate('Processing', {
                scanId: draft.scanId,
                start: addTo ? 'morePhotos' : 'photos',
              })
            }
          />
          <CaptureBar
            canShoot={hasCamera && canAdd}
            canPick={canAdd}
            onShoot={shutter.mutate}
            onPick={() => picker.mutate('pickFromLibrary')}
            onType={() =>
              addTo
                ? navigation.replace('Correction', { scanId: addTo })
                : navigation.navigate('TypedList')
            }
          />
        </>
      }
    >
      <View style={styles.stage}>
        {hasCamera && isFocused && !picker.isPending && (
          <Viewfinder
            camera={camera}
            hint={
              isFirstPhoto
                ? 'Fit the whole ingredient list in the frame. Blurry? Move back and zoom in.'
                : 'Turn the pack, keeping a few words from the last photo in view.'
            }
            onBroken={() => setBroken(true)}
          />
        )}
        {lacksCamera && (
          <NoCameraView
            isRefused={!isBroken}
            onAskAgain={access.askAgain}
            onPick={() => canAdd && picker.mutate('pickFromLibrary')}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, justifyContent: 'center' },
});
