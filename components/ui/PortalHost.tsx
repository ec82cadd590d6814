import { use, useLayoutEffect, useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import { SessionContext } from '@/contexts/SessionContext';

interface Layer {
  content: ReactNode;
  onClose: () => void;
}

// Sheets and dialogs render here instead of in a native Modal. iOS cannot present two sibling Modals, nor a
// picker while a Modal is dismissing, and a Modal would cover toasts.
const useLayers = create<ReadonlyMap<string, Layer>>(() => new Map());

function setLayer(id: string, layer: Layer): void {
  useLayers.setState((layers) => new Map(layers).set(id, layer), true);
}

function removeLayer(id: string): void {
  useLayers.setState((layers) => new Map([...layers].filter(([layerId]) => layerId !== id)), true);
}

/** Asks the owner of each open sheet and dialog to close it. */
export function closePortals(): void {
  for (const { onClose } of useLayers.getState().values()) onClose();
}

/** Renders `children` in the host, above earlier portals. They read the host's contexts, except the session. */
export function Portal({ onClose, children }: { onClose: () => void; children: ReactNode }): ReactNode {
  const id = useId();
  // A layer outlives its owner by one render, in which the host's session may already be signed out.
  const session = use(SessionContext);
  useLayoutEffect(() => {
    setLayer(id, { content: <SessionContext value={session}>{children}</SessionContext>, onClose });
  }, [id, session, children, onClose]);
  useLayoutEffect(
    () => () => {
      removeLayer(id);
    },
    [id],
  );
  return null;
}

/** Wraps the navigator once. Only the top layer is exposed to screen readers. */
export function PortalHost({ children }: { children: ReactNode }): ReactNode {
  const layers = [...useLayers()];
  return (
    <View collapsable={false} style={styles.fill}>
      <View aria-hidden={layers.length > 0} collapsable={false} style={styles.fill}>
        {children}
      </View>
      {layers.map(([id, { content }], index) => {
        const isTopLayer = index === layers.length - 1;
        return (
          <View
            key={id}
            aria-hidden={!isTopLayer}
            accessibilityViewIsModal={isTopLayer}
            collapsable={false}
            style={StyleSheet.absoluteFill}
          >
            {content}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
