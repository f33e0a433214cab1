// The report's sentences. The one being spoken is bright and stays in view.
import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { ReportSentence } from '../../../audio/roadConditions';
import { Text, Touchable } from '../../../components';
import { darkColors, radius, spacing } from '../../../theme';

/** Leaves the end of the previous sentence visible over the active one. */
const SCROLL_MARGIN = 112;
const SKELETON_PARAGRAPHS = [
  ['85%', '95%', '60%'],
  ['90%', '80%', '70%'],
  ['95%', '45%'],
] as const;

interface TranscriptProps {
  sentences: readonly ReportSentence[];
  /** Past the last sentence, all are bright. */
  activeIndex: number;
  onSelect: (index: number) => void;
}

export function Transcript({
  sentences,
  activeIndex,
  onSelect,
}: TranscriptProps) {
  const scrollView = useRef<ScrollView>(null);
  const sentenceTops = useRef<number[]>([]);
  const isMotionReduced = useReducedMotion();
  useEffect(() => {
    const top = sentenceTops.current[activeIndex];
    if (top === undefined) return;
    scrollView.current?.scrollTo({
      y: Math.max(0, top - SCROLL_MARGIN),
      animated: !isMotionReduced,
    });
  }, [activeIndex, isMotionReduced]);

  return (
    <ScrollView ref={scrollView} contentContainerStyle={styles.content}>
      {sentences.map(({ text }, index) => {
        const isBright =
          index === activeIndex || activeIndex === sentences.length;
        return (
          <Touchable
            key={index}
            aria-label={text}
            aria-selected={index === activeIndex}
            accessibilityHint="Plays from here"
            onLayout={event =>
              (sentenceTops.current[index] = event.nativeEvent.layout.y)
            }
            onPress={() => onSelect(index)}
          >
            <Text
              variant="title"
              color={isBright ? 'white' : 'onReportSecondary'}
              style={[styles.sentence, !isBright && styles.dimmed]}
            >
              {text}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

export function TranscriptSkeleton() {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.content, styles.skeleton]}
    >
      {SKELETON_PARAGRAPHS.map((widths, index) => (
        <View key={index} style={styles.skeletonParagraph}>
          {widths.map(width => (
            <View key={width} style={[styles.skeletonLine, { width }]} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: 20,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
  },
  sentence: { fontSize: 25, lineHeight: 32 },
  dimmed: { opacity: 0.78 },
  skeleton: { paddingTop: 44, gap: spacing.xxl },
  skeletonParagraph: { gap: spacing.md },
  skeletonLine: {
    height: 20,
    borderRadius: radius.pill,
    backgroundColor: darkColors.brandOverlay,
  },
});
