import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { feelChoice } from '@/design-system/haptics';
import { hideToast } from '@/design-system/toast';
import { applyChanges } from '@/models/changes/change-set';
import { changesShifts } from '@/models/changes/change-summary';
import { ERASER, paintSlots, type Brush } from '@/models/changes/paint';
import { findById } from '@/models/lists';
import type { PlannerData } from '@/models/planner-data';
import { changesApplied, lastEditUndone } from '@/store/data-events';
import { useAppSelector, useAppStore, useData, usePorts } from '@/store/hooks';
import type { RootState } from '@/store/root-reducer';
import { paintingToggled } from '@/store/screen-slice';
import type { StrokeHandler } from '../grid/day-grid';
import { showUndoToast } from '../use-commit';
import { useWording } from '../use-wording';

export type Painting = {
  isOn: boolean;
  /** The data with the stroke that is still being drawn. */
  data: PlannerData;
  start: () => void;
  stop: () => void;
  strokeFor: (employeeId: string) => StrokeHandler;
  /** Absent when no stroke is left to undo. */
  undo: (() => void) | undefined;
};

export function selectBrush({ data: { settings, templates } }: RootState): Brush {
  return settings.lastBrush === ERASER
    ? ERASER
    : (findById(templates, settings.lastBrush) ?? templates[0] ?? ERASER);
}

export function usePainting(): Painting {
  const { t } = useWording();
  const store = useAppStore();
  const { newId } = usePorts();
  const saved = useData();
  const isOn = useAppSelector((state) => state.screen.isPainting);
  const hasHistory = useAppSelector((state) => state.history.length > 0);
  const [wet, setWet] = useState<PlannerData>();
  const [strokes, setStrokes] = useState(0);
  const canUndo = strokes > 0 && hasHistory;

  const exitPaintMode = useCallback(() => void store.dispatch(paintingToggled(false)), [store]);
  useFocusEffect(useCallback(() => exitPaintMode, [exitPaintMode]));

  function finishPainting(): void {
    exitPaintMode();
    if (canUndo) showUndoToast(store, t('calendar.painted'), t('calendar.undoLast'));
  }

  function start(): void {
    hideToast();
    setStrokes(0);
    store.dispatch(paintingToggled(true));
  }

  const strokeFor: Painting['strokeFor'] = (employeeId) => (dates, isFinished) => {
    const state = store.getState();
    const changes = paintSlots(
      state.data.shifts,
      dates.map((date) => ({ employeeId, date })),
      selectBrush(state),
      newId,
    );
    feelChoice();
    setWet(isFinished ? undefined : applyChanges(state.data, changes));
    if (!isFinished || !changesShifts(changes)) return;
    store.dispatch(changesApplied(changes));
    setStrokes((count) => count + 1);
  };

  function undo(): void {
    store.dispatch(lastEditUndone());
    setStrokes((count) => count - 1);
  }

  return {
    isOn,
    data: wet ?? saved,
    start,
    stop: finishPainting,
    strokeFor,
    undo: canUndo ? undo : undefined,
  };
}
