import { setMaxListeners } from 'node:events';

// The writes of one phase share an AbortSignal, and Node warns above 10 listeners by default.
setMaxListeners(64);
