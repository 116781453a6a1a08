import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import type { Route } from '@/core/model/route';

import { type StepProgress, StepRow } from './StepRow';

/** How many finished steps stay in view above the current one. */
const DONE_IN_VIEW = 1;

interface Props {
  route: Route;
  destinationLabel: string;
  /** During a trip, the step being travelled. Those before it are marked as done. */
  currentIndex?: number;
  selectedIndex: number | null;
  onSelect: (index: number) => void;
}

function progressOf(index: number, currentIndex = -1): StepProgress {
  if (index === currentIndex) return 'current';
  return index < currentIndex ? 'done' : 'ahead';
}

/** A route's steps as a timeline, for a `Drawer` that has a `heightShare`. */
export function StepList({ route, currentIndex, selectedIndex, ...row }: Props) {
  // Rows differ in height, so the list can't scroll to one that it has not drawn. It starts there.
  const [skipped, setSkipped] = useState({
    route,
    count: Math.max(0, (currentIndex ?? 0) - DONE_IN_VIEW),
  });
  const first = skipped.route === route ? skipped.count : 0;
  const indexes = route.steps.map((_, index) => index).slice(first);

  return (
    <BottomSheetFlatList
      data={indexes}
      keyExtractor={String}
      ListHeaderComponent={
        first > 0 ? (
          <Button
            tone="plain"
            icon="expand-less"
            label="Show earlier steps"
            onPress={() => setSkipped({ route, count: 0 })}
          />
        ) : null
      }
      renderItem={({ item: index }: { item: number }) => {
        const step = route.steps[index];
        return step ? (
          <StepRow
            {...row}
            step={step}
            index={index}
            last={index === route.steps.length - 1}
            progress={progressOf(index, currentIndex)}
            selected={index === selectedIndex}
          />
        ) : null;
      }}
    />
  );
}
