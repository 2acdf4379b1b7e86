import { ActionButton } from '#app/components/base/ActionButton.tsx';
import { Panel } from '#app/components/base/Panel.tsx';
import { EmptyView } from '#app/components/state/EmptyView.tsx';
import { useServices } from '#app/services/index.ts';

interface Props {
  /** False when access is allowed but the camera would not start. */
  isRefused: boolean;
  onAskAgain?: () => void;
  onPick: () => void;
}

export function NoCameraView({ isRefused, onAskAgain, onPick }: Props) {
  const { openSettings } = useServices();
  return (
    <Panel tight>
      <EmptyView
        icon="camera-outline"
        title={isRefused ? 'Camera access is off' : 'The camera did not start'}
        detail={
          isRefused
            ? 'Dewprint needs the camera to photograph a label. Allow it in your phone’s settings, or use a photo that you already have.'
            : 'Another app may be using it. You can still use a photo that you already have.'
        }
      >
        <ActionButton label="Choose a photo" onPress={onPick} />
        {isRefused && (
          <ActionButton label="Open settings" kind="secondary" onPress={openSettings} />
        )}
        {isRefused && onAskAgain && (
          <ActionButton label="Ask me again" kind="plain" onPress={onAskAgain} />
        )}
      </EmptyView>
    </Panel>
  );
}
