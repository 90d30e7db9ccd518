import uniqueId from "lodash/uniqueId";
import { type ReactNode, useCallback, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { type OverlayEntry, type OverlayHost, OverlayHostContext } from "./overlayHost";
import { OverlayLayer } from "./OverlayLayer";
import { Toast, type ToastMessage } from "./Toast";

interface Layer extends OverlayEntry {
  isClosing: boolean;
}

/**
 * Hosts sheets, dialogs and toasts above `children`. They are ordinary views, not React Native
 * `Modal`s, so a view rendered after this provider (the app lock) covers them.
 */
export function OverlayProvider({ children }: { children: ReactNode }) {
  const [layers, setLayers] = useState<Layer[]>([]);
  const [toast, setToast] = useState<ToastMessage | null>(null);
  const topLayer = layers.filter((layer) => !layer.isClosing).at(-1);

  const host = useMemo<OverlayHost>(
    () => ({
      showOverlay(entry) {
        const nextLayer = { ...entry, isClosing: false };
        setLayers((current) =>
          current.some(({ id }) => id === entry.id)
            ? current.map((layer) => (layer.id === entry.id ? nextLayer : layer))
            : [...current, nextLayer],
        );
      },
      hideOverlay(id) {
        setLayers((current) =>
          current.map((layer) => (layer.id === id ? { ...layer, isClosing: true } : layer)),
        );
      },
      showToast(message, tone = "info") {
        setToast({ id: uniqueId("toast"), message, tone });
      },
    }),
    [],
  );

  const removeLayer = useCallback((id: string) => {
    setLayers((current) => current.filter((layer) => layer.id !== id));
  }, []);
  const removeToast = useCallback(() => setToast(null), []);

  return (
    <OverlayHostContext value={host}>
      <View style={styles.fill}>
        <View aria-hidden={topLayer !== undefined} collapsable={false} style={styles.fill}>
          {children}
        </View>
        {layers.map((layer) => (
          <OverlayLayer
            key={layer.id}
            {...layer}
            isTopmost={layer === topLayer}
            onExited={removeLayer}
          />
        ))}
        {toast && <Toast key={toast.id} toast={toast} onExpired={removeToast} />}
      </View>
    </OverlayHostContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
