import { Panel } from '#app/components/base/Panel.tsx';
import { StatusPill } from '#app/components/base/StatusPill.tsx';
import { Text } from '#app/components/base/Text.tsx';
import { Wrap } from '#app/components/base/Wrap.tsx';

export function NotEnoughData({ advice }: { advice: readonly string[] }) {
  return (
    <Panel>
      <Wrap>
        <StatusPill icon="hourglass-outline" label="Not enough data" />
      </Wrap>
      {advice.map((sentence) => (
        <Text key={sentence}>{sentence}</Text>
      ))}
    </Panel>
  );
}
