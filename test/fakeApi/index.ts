export { createFakeApi, type Fault } from './client';
export { createFakeServer } from './server';
