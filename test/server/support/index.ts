export { newEmail, type TestAccount } from './accounts.ts';
export { createClient, photoForm, type Client } from './client.ts';
export { startTestServer, type TestServer } from './server.ts';
