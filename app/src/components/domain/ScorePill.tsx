import { bandOf } from '@dewprint/core/report';
import { StatusPill } from '#app/components/base/StatusPill.tsx';
import { BAND_TITLES } from '@dewprint/core/titles';

export function ScorePill({ score }: { score: number }) {
  const band = bandOf(score);
  return <StatusPill tone={band} label={`${score} ${BAND_TITLES[band]}`} />;
}
