// The report's sentences. The one being spoken is bright and stays in view.
import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { ReportSentence } from '../../../audio/roadConditions';
import { Text, Touchable } from '../../../components';
import { usePlatform } from '../../../context/PlatformContext';
import { darkColors, radius, spacing } from '../../../theme';
import { driveColors } from '../../../theme/driveColors';

/** Leaves the end of the previous sentence visible over the active one. */
const SCROLL_MARGIN = 112;
const SKELETON_PARAGRAPHS = [
  ['85%', '95%', '60%'],
  ['90%', '80%', '70%'],
  ['95%', '45%'],
] as const;

interface TranscriptProps {
  heading: string;
  sentences: readonly ReportSentence[];
  /** Past the last sentence, all are bright. */
  activeIndex: number;
  onSelect: (index: number) => void;
}

export function Transcript({
  heading,
  sentences,
  activeIndex,
  onSelect,
}: TranscriptProps) {
  const { Gradient } = usePlatform();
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
    <View style={styles.container}>
      <ScrollView ref={scrollView} contentContainerStyle={styles.content}>
        <Text
          variant="overline"
          color="onReportSecondary"
          style={styles.heading}
        >
          {heading}
        </Text>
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
      <Gradient colors={driveColors.transcriptFade} style={styles.fade} />
    </View>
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
  container: { flex: 1 },
  content: { gap: 20, padding: spacing.xl, paddingTop: spacing.lg },
  heading: { marginBottom: -spacing.sm },
  fade: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: spacing.xxl,
    pointerEvents: 'none',
  },
  sentence: { fontSize: 25, lineHeight: 32 },
  dimmed: { opacity: 0.85 },
  skeleton: { paddingTop: 44, gap: spacing.xxl },
  skeletonParagraph: { gap: spacing.md },
  skeletonLine: {
    height: 20,
    borderRadius: radius.pill,
    backgroundColor: darkColors.brandOverlay,
  },
});
