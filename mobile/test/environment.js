const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** jest-expo swaps `fetch` for one that reaches nothing, so Node's is kept aside for the tests to put back. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeFetch = fetch;
  }
};
