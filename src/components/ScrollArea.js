import noop from 'lodash/noop';
import { createContext, useCallback, useContext, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../theme/theme';
import { useIsMotionReduced } from './MotionContext';

const ScrollTargetContext = createContext(noop);

/** Returns `setScrollTarget({ view, bottomMargin } | null)` of the nearest ScrollArea. */
export const useSetScrollTarget = () => useContext(ScrollTargetContext);

/** A vertical ScrollView that keeps its scroll target visible, also when the keyboard shrinks it. */
const ScrollArea = ({ contentStyle, style, children }) => {
  const isMotionReduced = useIsMotionReduced();
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const targetRef = useRef(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  const setScrollTarget = useCallback(
    (target) => {
      targetRef.current = target;
      target?.view.measureLayout(contentRef.current, (left, top, width, height) => {
        const viewport = viewportRef.current;
        const minOffset = top + height + target.bottomMargin - viewport.height;
        const maxOffset = Math.max(top - spacing.sm, 0);
        const y = Math.min(Math.max(viewport.offset, minOffset), maxOffset);
        scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });
      });
    },
    [isMotionReduced],
  );

  function updateViewportHeight(event) {
    viewportRef.current.height = event.nativeEvent.layout.height;
    setScrollTarget(targetRef.current);
  }

  function updateViewportOffset(event) {
    viewportRef.current.offset = event.nativeEvent.contentOffset.y;
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      onLayout={updateViewportHeight}
      onScroll={updateViewportOffset}
      scrollEventThrottle={16}
      style={style}
      contentContainerStyle={styles.container}
    >
      <View ref={contentRef} collapsable={false} style={[styles.content, contentStyle]}>
        <ScrollTargetContext value={setScrollTarget}>{children}</ScrollTargetContext>
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.stack,
    paddingBottom: spacing.gutter,
    paddingHorizontal: spacing.gutter,
  },
});

export default ScrollArea;
