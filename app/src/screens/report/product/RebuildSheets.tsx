import type { RebuildRequest } from '@dewprint/core/api';
import { CATEGORIES, type Scan } from '@dewprint/core/records';
import { CONTAINER_NAMES, CONTAINERS, type Report } from '@dewprint/core/report';
import { CATEGORY_TITLES } from '@dewprint/core/titles';
import { useAppNavigation } from '#app/app/useAppNavigation.ts';
import { ActionButton } from '#app/components/base/ActionButton.tsx';
import { ChoiceChip } from '#app/components/base/ChoiceChip.tsx';
import { FailureNotice, Notice } from '#app/components/base/Notice.tsx';
import { Sheet } from '#app/components/base/Sheet.tsx';
import { Text } from '#app/components/base/Text.tsx';
import { Wrap } from '#app/components/base/Wrap.tsx';
import { useIsConnected } from '#app/hooks/useIsConnected.ts';
import { useRebuild } from '#app/hooks/useRebuild.ts';
import { useIsPro } from '#app/store/session/hooks.ts';

interface Props {
  scanId: string;
  title: string;
  /** What the choice changes in the report. */
  effect: string;
  choices: { label: string; selected: boolean; change: RebuildRequest }[];
  onClose: () => void;
}

function RebuildSheet({ scanId, title, effect, choices, onClose }: Props) {
  const navigation = useAppNavigation();
  const isPro = useIsPro();
  const isConnected = useIsConnected();
  const rebuild = useRebuild(scanId, onClose);

  function openPaywall() {
    onClose();
    navigation.navigate('Paywall');
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Text ink="secondary">{effect}</Text>
      {!isPro && <ActionButton label="Change it with Pro" onPress={openPaywall} />}
      {isPro && !isConnected && (
        <Notice
          icon="cloud-offline-outline"
          title="Needs connection"
          detail="The report is scored again on our server."
        />
      )}
      {isPro && isConnected && (
        <Wrap role="radiogroup" aria-label={title}>
          {choices.map(({ label, selected, change }) => (
            <ChoiceChip
              key={label}
              role="radio"
              label={label}
              selected={selected}
              onPress={() => {
                if (rebuild.isPending) return;
                if (selected) onClose();
                else rebuild.mutate(change);
              }}
            />
          ))}
        </Wrap>
      )}
      {rebuild.isPending && <Notice icon="refresh" title="Scoring it again…" />}
      <FailureNotice error={rebuild.error} />
    </Sheet>
  );
}

export function CategorySheet({ scan, onClose }: { scan: Scan; onClose: () => void }) {
  return (
    <RebuildSheet
      scanId={scan.id}
      title="What kind of product is it?"
      effect="A cleanser is rinsed off, so what is in it counts for less than in a cream."
      choices={CATEGORIES.map((category) => ({
        label: CATEGORY_TITLES[category],
        selected: category === scan.category,
        change: { category },
      }))}
      onClose={onClose}
    />
  );
}

export function ContainerSheet({ report, onClose }: { report: Report; onClose: () => void }) {
  return (
    <RebuildSheet
      scanId={report.scanId}
      title="What does it come in?"
      effect="Air and light weaken some ingredients, so the container counts towards the score."
      choices={[...CONTAINERS, null].map((container) => ({
        label: container ? CONTAINER_NAMES[container] : 'Not sure',
        selected: container === report.container,
        change: { container },
      }))}
      onClose={onClose}
    />
  );
}
