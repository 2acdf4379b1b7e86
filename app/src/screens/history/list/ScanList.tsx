import type { Group, Hit } from '@dewprint/core/history';
import type { Scan } from '@dewprint/core/records';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useLayoutEffect, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '#app/app/useAppNavigation.ts';
import { Text } from '#app/components/base/Text.tsx';
import { useAvoidances, useLinks } from '#app/history/hooks.ts';
import { useScrollEdges } from '#app/hooks/useScrollEdges.ts';
import { spacing } from '#app/theme/index.ts';
import { ScanRow } from './ScanRow.tsx';

type Item = Group | Hit;

// By default the list holds on to its top row, which would hide a new scan or a better match above.
const FREE_POSITION = { disabled: true };
/** About one row. Each keystroke draws every mounted row afresh. */
const DRAW_DISTANCE = 150;

const keyOf = (item: Item) => ('scan' in item ? item.scan.id : item.title);
const typeOf = (item: Item) => ('scan' in item ? 'scan' : 'heading');

interface Props {
  groups: readonly Group[];
  /** The list returns to its top when this changes. */
  scrollKey?: string;
  /** While there is a selection, a tap goes to `onSelect`. A long press always does. */
  selection?: ReadonlySet<string> | null;
  onSelect?: (scan: Scan) => void;
  header: ReactElement;
  footer?: ReactElement | null;
}

export function ScanList(props: Props) {
  const { groups, scrollKey, selection, onSelect, header, footer } = props;
  const navigation = useAppNavigation();
  const avoidances = useAvoidances();
  const linksOf = useLinks();
  const edges = useScrollEdges();
  const list = useRef<FlashListRef<Item>>(null);
  const items = useMemo(
    () => groups.reduce<Item[]>((above, group) => above.concat(group, group.hits), []),
    [groups],
  );

  useLayoutEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollKey]);

  const open = useCallback(
    ({ id, summary }: Scan) => navigation.push(summary ? 'Report' : 'Processing', { scanId: id }),
    [navigation],
  );
  const renderItem = useCallback(
    ({ item }: { item: Item }) =>
      'scan' in item ? (
        <ScanRow
          scan={item.scan}
          why={item.why}
          doubt={item.doubt}
          links={linksOf(item.scan.id)}
          avoidances={avoidances}
          selected={selection?.has(item.scan.id)}
          onPress={selection && onSelect ? onSelect : open}
          onLongPress={onSelect}
        />
      ) : (
        <GroupHeading title={item.title} count={item.hits.length} />
      ),
    [avoidances, linksOf, onSelect, open, selection],
  );

  return (
    <FlashList
      {...edges}
      ref={list}
      testID="scan-list"
      data={items}
      renderItem={renderItem}
      keyExtractor={keyOf}
      getItemType={typeOf}
      maintainVisibleContentPosition={FREE_POSITION}
      drawDistance={DRAW_DISTANCE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      contentContainerStyle={styles.content}
    />
  );
}

function GroupHeading({ title, count }: { title: string; count: number }) {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      <Text variant="label" ink="secondary">
        {count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xl },
  heading: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  title: { flexShrink: 1 },
});
