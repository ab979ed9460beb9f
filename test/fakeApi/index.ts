export { createFakeApi, type FakeApi, type Fault } from './client';
export { createFakeServer, type FakeServer } from './server';
