import { hashPassword } from '@dewprint/server/domain/account/passwords.ts';
import { createUser, findUser } from '@dewprint/server/domain/account/users.ts';
import type { Services } from '@dewprint/server/global/services.ts';
import { after, DAY } from '@dewprint/server/global/time.ts';
import { addSampleDiary } from '../samples/addSampleDiary.ts';
import { addSampleHistory, refreshSampleReports } from '../samples/history.ts';

export const FREE_LOGIN = 'free@dewprint.test';
export const PRO_LOGIN = 'pro@dewprint.test';
export const LOGIN_PASSWORD = 'dewprint-dev';

const PRO_DAYS = 3650;

/** Makes the test logins that are missing, and leaves alone what the others have stored. */
export async function ensureLogins(services: Services): Promise<void> {
  const { db, now } = services;
  const passwordHash = await hashPassword(LOGIN_PASSWORD);
  if (!(await findUser(db, FREE_LOGIN))) await createUser(db, { email: FREE_LOGIN, passwordHash });
  if (await findUser(db, PRO_LOGIN)) return;
  const { id } = await createUser(db, {
    email: PRO_LOGIN,
    passwordHash,
    proUntil: after(now(), PRO_DAYS * DAY),
  });
  const scanIds = await addSampleHistory(services, id);
  await addSampleDiary(services, id, scanIds);
  await refreshSampleReports(services, id, scanIds);
}
