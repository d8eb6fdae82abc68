import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { Panel } from './panel';

/** A panel of `LinkRow`s, the last of which draws its bottom border. */
export function LinkPanel({ children }: PropsWithChildren) {
  return <Panel style={styles.panel}>{children}</Panel>;
}

const styles = StyleSheet.create({
  panel: { gap: 0, padding: 0, borderBottomWidth: 0, overflow: 'hidden' },
});
