import { useAppNavigation } from '#app/app/useAppNavigation.ts';
import { ListRow } from '#app/components/base/ListRow.tsx';
import { ScanThumbnail } from '#app/components/domain/ScanThumbnail.tsx';
import { useRecord } from '#app/store/records/index.ts';

interface Props {
  scanId?: string;
  /** For a product without a scan. */
  name?: string;
  detail?: string;
}

/** A product, leading to its report if it has one. */
export function ProductRow({ scanId, name = 'A deleted product', detail }: Props) {
  const navigation = useAppNavigation();
  const scan = useRecord('scans', scanId);
  if (!scan) return <ListRow icon="flask-outline" tone="neutral" title={name} detail={detail} />;
  return (
    <ListRow
      leading={<ScanThumbnail scan={scan} size={40} />}
      title={scan.productName}
      titleLines={3}
      detail={detail}
      onPress={() => navigation.push('Report', { scanId: scan.id })}
    />
  );
}
