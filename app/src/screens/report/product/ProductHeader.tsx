import { CONTAINER_NAMES } from '@dewprint/core/report';
import { CATEGORY_TITLES, formatDate } from '@dewprint/core/titles';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChoiceChip } from '#app/components/base/ChoiceChip.tsx';
import { IconButton } from '#app/components/base/IconButton.tsx';
import { Text } from '#app/components/base/Text.tsx';
import { Wrap } from '#app/components/base/Wrap.tsx';
import { ScanThumbnail } from '#app/components/domain/ScanThumbnail.tsx';
import { UnsentMark } from '#app/components/domain/UnsentMark.tsx';
import { useIsCramped } from '#app/hooks/useIsCramped.ts';
import { spacing } from '#app/theme/index.ts';
import type { OpenReport } from '../useOpenReport.ts';
import { CategorySheet, ContainerSheet } from './RebuildSheets.tsx';
import { RenameSheet } from './RenameSheet.tsx';

export function ProductHeader({ scan, report }: OpenReport) {
  const [editing, setEditing] = useState<'name' | 'category' | 'container' | null>(null);
  const isCramped = useIsCramped();
  const close = () => setEditing(null);
  return (
    <View style={styles.header}>
      <View style={styles.row}>
        {!isCramped && <ScanThumbnail scan={scan} />}
        <View style={styles.texts}>
          <Text role="heading" variant="heading" numberOfLines={3}>
            {scan.productName}
          </Text>
          <View style={styles.date}>
            <Text variant="caption" ink="secondary">
              Scanned {formatDate(scan.createdAt)}
            </Text>
            <UnsentMark kind="scans" recordKey={scan.id} />
          </View>
        </View>
        <IconButton
          icon="create-outline"
          label="Rename"
          ink="accent"
          onPress={() => setEditing('name')}
        />
      </View>
      <Wrap>
        <ChoiceChip
          role="button"
          icon="pricetag-outline"
          label={CATEGORY_TITLES[scan.category]}
          onPress={() => setEditing('category')}
        />
        <ChoiceChip
          role="button"
          icon={report.container ? 'cube-outline' : 'add'}
          label={report.container ? CONTAINER_NAMES[report.container] : 'Container'}
          onPress={() => setEditing('container')}
        />
      </Wrap>
      {editing === 'name' && <RenameSheet scan={scan} onClose={close} />}
      {editing === 'category' && <CategorySheet scan={scan} onClose={close} />}
      {editing === 'container' && <ContainerSheet report={report} onClose={close} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  date: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
