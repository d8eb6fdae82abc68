import { register } from 'tsx/esm/api';

// A worker thread does not inherit the TypeScript loader of its process.
register();

export default (await import('@farm/server/entry/thread')).default;
