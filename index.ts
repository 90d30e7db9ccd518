import { createDeviceAdapters } from "@/platform/deviceAdapters";
import { registerApp } from "@/registerApp";

registerApp(createDeviceAdapters());
