import { useAppNavigation } from '#app/app/useAppNavigation.ts';
import { ActionButton } from '#app/components/base/ActionButton.tsx';
import { EmptyView } from '#app/components/state/EmptyView.tsx';

interface Props {
  query: string;
  namesIngredient: boolean;
  isFiltered: boolean;
  onClearFilters: () => void;
}

function detailOf({ query, namesIngredient, isFiltered }: Props): string {
  if (isFiltered) return 'Your filters may be hiding what you are looking for.';
  if (namesIngredient) return `None of the labels that you have scanned lists “${query}”.`;
  return `No product is called “${query}”. If it is an ingredient, Dewprint doesn’t know that name, so check the spelling or try another.`;
}

export function NoMatches(props: Props) {
  const navigation = useAppNavigation();
  return (
    <EmptyView icon="search-outline" title="No matches" detail={detailOf(props)}>
      {props.isFiltered ? (
        <ActionButton label="Clear filters" kind="secondary" onPress={props.onClearFilters} />
      ) : (
        <ActionButton
          label="Scan a new label"
          kind="secondary"
          onPress={() => navigation.navigate('Scan')}
        />
      )}
    </EmptyView>
  );
}
