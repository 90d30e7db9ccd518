import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from "expo-network";
import { Platform } from "react-native";

import { directoryDrive } from "./directoryDrive";
import { deviceHttp } from "./http";
import { iCloudDrive } from "./iCloudDrive";
import type { CloudAdapters, Network } from "./types";

const deviceNetwork: Network = {
  async getConnectionType() {
    const { type } = await getNetworkStateAsync();
    if (type === NetworkStateType.NONE) return "none";
    return type === NetworkStateType.CELLULAR ? "cellular" : "other";
  },
  subscribe(listener) {
    const subscription = addNetworkStateListener(listener);
    return () => subscription.remove();
  },
};

export function createCloudAdapters(): CloudAdapters {
  return {
    http: deviceHttp,
    cloudDrive: Platform.OS === "ios" ? iCloudDrive : directoryDrive,
    network: deviceNetwork,
  };
}
