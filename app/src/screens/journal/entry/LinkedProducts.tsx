import type { Entry } from '@dewprint/core/insights';
import { Panel } from '#app/components/base/Panel.tsx';
import { RowList } from '#app/components/base/RowList.tsx';
import { Section } from '#app/components/base/Section.tsx';
import { ProductRow } from '../ProductRow.tsx';

export function LinkedProducts({ entry: { scanIds, formerProducts } }: { entry: Entry }) {
  if (!scanIds.length && !formerProducts.length) return null;
  return (
    <Section title="Linked products">
      <Panel tight>
        <RowList>
          {scanIds.map((scanId) => (
            <ProductRow key={scanId} scanId={scanId} />
          ))}
          {formerProducts.map((name, index) => (
            <ProductRow key={index} name={name} detail="Its scan was deleted" />
          ))}
        </RowList>
      </Panel>
    </Section>
  );
}
