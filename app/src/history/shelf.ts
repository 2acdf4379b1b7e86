import type { ShelfStatus } from '@dewprint/core/records';
import type { IconName } from '#app/components/base/Icon.tsx';

export const SHELF_ICONS: Record<ShelfStatus, IconName> = {
  using: 'water',
  want: 'heart',
  finished: 'archive',
  unsuited: 'thumbs-down',
};
