import { TOLERATED_AFTER_DAYS, type Tolerated } from '@dewprint/core/insights';
import { countOf, listOf } from '@dewprint/core/text';
import { useState } from 'react';
import { ActionButton } from '#app/components/base/ActionButton.tsx';
import { Notice } from '#app/components/base/Notice.tsx';
import { Panel } from '#app/components/base/Panel.tsx';
import { RowList } from '#app/components/base/RowList.tsx';
import { Section } from '#app/components/base/Section.tsx';
import { ProductRow } from '../ProductRow.tsx';
import { NotEnoughData } from './NotEnoughData.tsx';

const AT_FIRST = { products: 4, ingredients: 12 };
const ADVICE = `A scanned product appears here once you have ticked it on ${TOLERATED_AFTER_DAYS} days with no linked reaction.`;

export function ToleratedList({ tolerated: { products, ingredients } }: { tolerated: Tolerated }) {
  const [isWhole, setWhole] = useState(false);
  const most = isWhole ? { products: Infinity, ingredients: Infinity } : AT_FIRST;
  return (
    <Section title="Tolerated so far" hint="Ticked with no linked reaction. Skin can change.">
      {products.length ? (
        <Panel tight>
          <RowList>
            {products.slice(0, most.products).map(({ scanId, daysUsed }) => (
              <ProductRow
                key={scanId}
                scanId={scanId}
                detail={`Used on ${countOf(daysUsed, 'day')}`}
              />
            ))}
          </RowList>
        </Panel>
      ) : (
        <NotEnoughData advice={[ADVICE]} />
      )}
      {ingredients.length > 0 && (
        <Notice
          tone="good"
          title={`${countOf(ingredients.length, 'ingredient')} tolerated`}
          detail={listOf(ingredients, most.ingredients)}
        />
      )}
      {(products.length > most.products || ingredients.length > most.ingredients) && (
        <ActionButton label="Show all" kind="plain" compact onPress={() => setWhole(true)} />
      )}
    </Section>
  );
}
