export * as common from './common';
export * as console from './console';
export * as phone from './phone';
export * as server from './server';
