import { randomInt, randomUUID } from 'node:crypto';
import { isPro, type Receipt, type User, type VerifyRequest } from '@dewprint/core/api';
import dayjs from 'dayjs';
import { readTestReceipt } from './billing.ts';
import { createRecords } from './records.ts';
import { refuse } from './refusal.ts';
import { createScans } from './scans.ts';

const inAMonth = () => dayjs().add(1, 'month').toISOString();

export const describeUser = ({
  id,
  email,
  createdAt,
  proUntil,
  password,
  scans,
  subscription,
}): User => ({
  id,
  authId: id,
  email,
  createdAt,
  plan: isPro(proUntil, new Date()) ? 'pro' : 'free',
  proUntil,
  deletionRequestedAt: null,
  hasPassword: Boolean(password),
  subscription,
  ...scans.quota(),
});

export function createAccounts() {
  const byEmail = new Map();
  const byToken = new Map();
  const mailed = new Map<string, { code: string; isSignUp: boolean }>();

  function create({
    email = `${randomUUID()}@dewprint.test`,
    password = undefined,
    pro = false,
  } = {}) {
    const records = createRecords();
    const account = {
      id: randomUUID(),
      email,
      password,
      createdAt: new Date().toISOString(),
      proUntil: pro ? inAMonth() : null,
      subscription: null,
      deleted: false,
      records,
      scans: createScans(records),
    };
    byEmail.set(email, account);
    return account;
  }

  function startSession(account) {
    if (!account || account.deleted) refuse('account_not_found');
    const token = randomUUID();
    byToken.set(token, account);
    return token;
  }

  return {
    create,
    startSession,
    endSession: (token: string) => void byToken.delete(token),
    holderOf(token: string) {
      const account = byToken.get(token) ?? refuse('signed_out');
      return account.deleted ? refuse('account_deleted') : account;
    },
    mailCode: (email: string, isSignUp: boolean) =>
      void mailed.set(email, { code: String(randomInt(100_000, 1_000_000)), isSignUp }),
    codeFor: (email: string) => mailed.get(email).code,
    signIn(email: string, password: string) {
      const account = byEmail.get(email);
      return account?.password === password ? startSession(account) : refuse('wrong_credentials');
    },
    credit(claimant, { store, receipt }: Receipt) {
      const { accountId, endsAt } = readTestReceipt(receipt) ?? refuse('invalid_receipt');
      if (!isPro(endsAt, new Date())) refuse('ended_receipt');
      const live = [...byEmail.values()].filter(({ deleted }) => !deleted);
      const owner = live.find((it) => it.id === accountId || it.receipt === receipt) ?? claimant;
      const proUntil = endsAt.toISOString();
      const subscription = { store, status: 'active', currentPeriodEnd: proUntil };
      Object.assign(owner, { receipt, proUntil, subscription });
      if (owner !== claimant) refuse('receipt_in_use');
    },
    verify({ email, code, password }: VerifyRequest) {
      const sent = mailed.get(email);
      if (sent?.code !== code) refuse('wrong_code');
      mailed.delete(email);
      const isNew = sent.isSignUp && (byEmail.get(email)?.deleted ?? true);
      const account = isNew ? create({ email }) : byEmail.get(email);
      const token = startSession(account);
      account.password = password ?? account.password;
      return token;
    },
  };
}
