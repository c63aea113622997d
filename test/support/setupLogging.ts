// Many tests cause failures on purpose, and the app logs each one that it recovers from.
jest.mock("@/lib/logError");
