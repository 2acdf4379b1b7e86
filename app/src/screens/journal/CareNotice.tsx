import type { CareAdvice } from '@dewprint/core/insights';
import { Notice } from '#app/components/base/Notice.tsx';

export function CareNotice({ advice }: { advice: CareAdvice | null }) {
  if (!advice) return null;
  const { level, title, detail } = advice;
  return (
    <Notice
      tone={level === 'urgent' ? 'poor' : 'mixed'}
      icon="medkit-outline"
      title={title}
      detail={detail}
    />
  );
}
