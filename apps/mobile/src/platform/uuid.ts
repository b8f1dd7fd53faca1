import uuidModule from 'react-native-uuid';

// Metro unwraps the `exports.default` of this CommonJS package, and Node's ES module loader does not.
export const uuid = (uuidModule as { default?: typeof uuidModule }).default ?? uuidModule;
