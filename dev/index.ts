import "@expo/metro-runtime";

import { registerApp } from "@/registerApp";

registerApp();
