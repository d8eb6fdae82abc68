import { createContext, useRef } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet, View } from 'react-native';

import { spacing } from './theme';

/** Scrolls to a view inside the `ScrollContent`. Of several calls in one frame, the first wins. */
export const ScrollToViewContext = createContext<((view: View) => void) | undefined>(undefined);

/** A scrolling column with the screen's margins. */
export function ScrollContent({ contentContainerStyle, children, ...props }: ScrollViewProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const isScrollPendingRef = useRef(false);

  function scrollToView(view: View) {
    if (isScrollPendingRef.current) return;
    isScrollPendingRef.current = true;
    requestAnimationFrame(() => {
      isScrollPendingRef.current = false;
      if (!contentRef.current) return;
      view.measureLayout(contentRef.current, (_left, top) =>
        scrollViewRef.current?.scrollTo({ y: top - spacing.lg }),
      );
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      // Lets a hardware keyboard scroll content that has no control.
      focusable
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
      {...props}
    >
      <View ref={contentRef} collapsable={false} style={[styles.content, contentContainerStyle]}>
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
});
