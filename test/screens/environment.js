module.exports = require("../support/withTimeZoneSetter")(
  require("@react-native/jest-preset/jest/react-native-env"),
);
