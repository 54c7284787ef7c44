module.exports = require("../support/withTimeZoneSetter")(
  require("jest-environment-node").TestEnvironment,
);
