import { useLayoutEffect, useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

// Sheets and dialogs render here instead of in a native Modal. iOS cannot present two sibling Modals, nor a
// picker while a Modal is dismissing, and a Modal would cover toasts.
const useLayers = create<ReadonlyMap<string, ReactNode>>(() => new Map());

function setLayer(id: string, content: ReactNode): void {
  useLayers.setState((layers) => new Map(layers).set(id, content), true);
}

function removeLayer(id: string): void {
  useLayers.setState((layers) => new Map([...layers].filter(([layerId]) => layerId !== id)), true);
}

/** Renders `children` in the host, above earlier portals. They read the host's contexts, not the caller's. */
export function Portal({ children }: { children: ReactNode }): ReactNode {
  const id = useId();
  useLayoutEffect(() => {
    setLayer(id, children);
  }, [id, children]);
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
      {layers.map(([id, content], index) => {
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
