export { newEmail, type TestAccount } from './accounts.ts';
export { createClient, photoForm, type Client } from './client.ts';
export { startTestServer, type TestServer } from './server.ts';
export { blankPhoto, finishedScan, LABEL_TEXT, typedScan, until, uploadScan } from './scans.ts';
export { createScriptedReader } from './scriptedReader.ts';
