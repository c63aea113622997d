// First, because in a browser NativeWind throws if its stylesheet arrives after its runtime.
import "../global.css";
import "@expo/metro-runtime";
import { registerRootComponent } from "expo";

import DevApp from "./DevApp";

registerRootComponent(DevApp);
