import { listOf } from '@dewprint/core/text';
import type { JudgedClaim } from '../claims/judgement.ts';
import { notAssessed, tally, tapered, type Finding, type Tally } from './tally.ts';

const START = 80;
const CONTRADICTED = -45;
const DOUBTFUL = -10;
const BORNE_OUT = { first: 12, further: 4, most: 20 };

const quoted = (claims: readonly JudgedClaim[]): string =>
  listOf(
    claims.map(({ title }) => `“${title}”`),
    3,
  );

const contradicted = (claim: JudgedClaim): Finding => ({
  label: `${quoted([claim])} does not match the list`,
  points: CONTRADICTED,
  says: `its list does not bear out the claim ${quoted([claim])}`,
  from: claim.from,
});

const doubtful = (claim: JudgedClaim): Finding => ({
  label: `${quoted([claim])} is open to doubt`,
  points: DOUBTFUL,
  says: `its list leaves the claim ${quoted([claim])} open to doubt`,
  from: claim.from,
});

const borneOut = (claims: readonly JudgedClaim[]): Finding => ({
  label: 'Claims that match the list',
  points: Math.min(BORNE_OUT.most, BORNE_OUT.first + BORNE_OUT.further * (claims.length - 1)),
  says: `its list bears out ${quoted(claims)}`,
});

export function scoreMarketing(claims: readonly JudgedClaim[]): Tally {
  const matching = claims.filter(({ verdict }) => verdict === 'consistent');
  const against = tapered([
    ...claims.filter(({ verdict }) => verdict === 'inconsistent').map(contradicted),
    ...claims.filter(({ verdict, from }) => verdict === 'unclear' && from.length).map(doubtful),
  ]);
  const nothingToCheck = claims.length
    ? 'None of its claims can be checked against this list.'
    : 'No claims were read. Include the front of the pack, or its words, in a scan.';
  if (!matching.length && !against.length) return notAssessed('marketing', nothingToCheck);
  const findings = [...against, matching.length > 0 && borneOut(matching)];
  return tally('marketing', START, findings, nothingToCheck);
}
