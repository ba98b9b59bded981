import type { ReactNode } from 'react';
import { type Edge, SafeAreaView } from 'react-native-safe-area-context';

/** Fills its parent, and keeps `children` clear of the system bars on `edges` (default: all). */
export function SafeArea({ edges, children }: { edges?: Edge[]; children: ReactNode }) {
  return (
    <SafeAreaView edges={edges} style={{ flex: 1 }}>
      {children}
    </SafeAreaView>
  );
}
