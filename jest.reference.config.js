const { projects, testTimeout } = require("./jest.config");

module.exports = {
  ...projects[0],
  displayName: "reference",
  testTimeout,
  roots: ["<rootDir>/src", "<rootDir>/scripts"],
  testMatch: ["**/*.reference.test.ts"],
  testPathIgnorePatterns: [],
};
