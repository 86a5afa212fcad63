const UNTRANSPILED = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "htmlparser2|entities|dom(handler|utils|elementtype|-serializer)",
  "immer",
  "@reduxjs",
  "react-redux"
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: [`<rootDir>/tests/phone/**/*.test.js`],
  testPathIgnorePatterns: [platform === "ios" ? "\\.android\\.test\\.js$" : "\\.ios\\.test\\.js$"],
  modulePathIgnorePatterns: ["<rootDir>/dist"],
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED.join("|")})`]
});

export default { projects: [project("ios"), project("android")], testTimeout: 60_000 };
