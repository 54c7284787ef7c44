/** Replaces Metro's `require.context`, which Jest lacks, with expo-router's test implementation. */
module.exports = () => ({
  visitor: {
    MemberExpression(path) {
      if (path.matchesPattern("require.context")) {
        path.replaceWithSourceString('require("expo-router/testing-library").getMockContext');
      }
    },
  },
});
