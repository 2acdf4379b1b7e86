import { changePasswordRequestSchema, userSchema } from '@dewprint/core/api';
import { requestDeletion } from '#server/domain/account/deletion.ts';
import { route } from '#server/global/http/route.ts';
import { changePassword } from './changePassword.ts';
import { describeUser } from './describeUser.ts';
import { accountExportSchema, exportAccount } from './exportAccount.ts';

export const accountRoutes = [
  route({
    method: 'get',
    path: '/me',
    summary: 'The signed-in user, with plan and scans left',
    response: userSchema,
    handle: ({ services, user }) => describeUser(services, user),
  }),
  route({
    method: 'put',
    path: '/account/password',
    summary: 'Set or change the password, and sign out every other device',
    body: changePasswordRequestSchema,
    refusals: ['wrong_password', 'too_many_tries'],
    handle: ({ services, user, network, body }) => changePassword(services, user, network, body),
  }),
  route({
    method: 'get',
    path: '/account/export',
    summary: "All of the account's records and reports, with the address of each photo",
    response: accountExportSchema,
    refusals: ['too_many_tries'],
    handle: ({ services, user }) => exportAccount(services, user),
  }),
  route({
    method: 'delete',
    path: '/account',
    summary: 'Lock the account at once, and erase its records and images',
    handle: ({ services, user }) => requestDeletion(services, user.id),
  }),
];
