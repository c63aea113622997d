import "@shopify/flash-list/jestSetup";
import "expo-router/testing-library";

import { setTimeZone } from "./timeZone";

// expo-router installs Reanimated's mock, which lacks the APIs that swipeable rows call.
jest.mock("react-native-reanimated/mock", () => jest.requireActual("react-native-reanimated"));

beforeEach(() => setTimeZone("Asia/Tokyo"));
