import { createContext, use } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import {
  createLineSlots,
  preloadPosition,
  showPosition,
  type LineSlots,
  type SlotIndex,
} from '../rules/stage/lineSlots';
import { buildStageScript, hasSameReaders } from '../rules/stage/stageScript';
import { hasErrorCode } from '../services/serviceError';
import type { CastSetup, CurtainSummary, Find, LineResult, Reading } from '../types/reading';
import type { Services } from '../types/services';
import type { StageLine, StageScript } from '../types/stage';
import { dismissWriteFailure, reportWriteFailure } from './writeFailureStore';

export interface LiveReadingActions {
  /** On the last line, closes the curtain. */
  moveForward(): void;
  /** While the curtain is closed, opens it. */
  moveBackward(): void;
  /** Call it once the current line is on screen. It updates `painted` and preloads the next line. */
  recordPaint(): void;
  /** The host's choice, which the session remembers. */
  setTvMode(isTvMode: boolean): Promise<void>;
  recastReading(setup: CastSetup): Promise<void>;
  dismissToast(): void;
  stopAtSceneEnd(): Promise<void>;
  /** Reports its own failure, with a retry that still works after the screen has closed. */
  pauseReading(): Promise<void>;
}

export interface LiveReadingState {
  /** As last saved. `position` runs ahead of it while writes are queued. */
  reading: Reading;
  script: StageScript;
  /** The index of the current line in `script.lines`. */
  position: number;
  slots: LineSlots;
  /** Follows `position` and `slots` once a move is on screen. Whatever can wait for that frame reads this instead. */
  painted: { position: number; slotIndex: SlotIndex };
  /** The position at which the screen opened. */
  initialPosition: number;
  summary: CurtainSummary | null;
  /** Newest first. */
  toastFinds: Find[];
  isCurtainClosed: boolean;
  isTvMode: boolean;
  actions: LiveReadingActions;
}

export type LiveReadingStore = StoreApi<LiveReadingState>;

function deriveScriptState(reading: Reading): Pick<LiveReadingState, 'reading' | 'script' | 'position' | 'summary'> {
  const script = buildStageScript(reading);
  const position = script.lines.findIndex(({ lineIndex }) => lineIndex === reading.session.currentLine);
  return { reading, script, position, summary: reading.summary };
}

/** The state of one open reading, shared by the device and the external display. */
export function createLiveReadingStore(services: Services, opened: Reading & LineResult): LiveReadingStore {
  const sessionId = opened.session.id;
  let hasFailedWrite = false;
  let lastWrite = Promise.resolve();

  return createStore<LiveReadingState>((set, get) => {
    function applyResult({ session, finds, summary }: LineResult): void {
      if (summary && !get().summary) services.playHaptic('success');
      set((state) => ({
        reading: { ...state.reading, session, summary },
        summary: state.summary ?? summary,
        toastFinds: finds.length > 0 ? [...finds, ...state.toastFinds] : state.toastFinds,
      }));
    }

    function replaceReading(reading: Reading & LineResult): void {
      const scriptState = deriveScriptState(reading);
      const { position } = scriptState;
      // The hidden slot's position may not exist in the new script.
      const slots = showPosition(preloadPosition(get().slots, null), position);
      set({ ...scriptState, slots, painted: { position, slotIndex: slots.shownIndex } });
      applyResult(reading);
    }

    /** A move counts every earlier line too, so one successful write recovers all failed ones. */
    async function writePosition(): Promise<void> {
      const { reading, script, position } = get();
      const { lineIndex } = script.lines[position];
      try {
        applyResult(await services.reading.saveShownLine(sessionId, lineIndex, reading.scriptRevision));
      } catch (error) {
        if (!hasErrorCode(error, 'scriptChanged')) throw error;
        replaceReading(await services.reading.resumeReading(sessionId));
      }
      if (hasFailedWrite) dismissWriteFailure();
      hasFailedWrite = false;
    }

    function queuePositionWrite(): void {
      lastWrite = writePosition().catch((error: unknown) => {
        hasFailedWrite = true;
        reportWriteFailure(error, queuePositionWrite);
      });
    }

    async function flushWrites(): Promise<void> {
      await lastWrite;
      if (hasFailedWrite) await writePosition();
    }

    function moveToPosition(position: number): void {
      const { script, slots, position: previousPosition } = get();
      set({ position, slots: showPosition(slots, position) });
      if (!hasSameReaders(script.lines[previousPosition], script.lines[position])) services.playHaptic('light');
      queuePositionWrite();
    }

    const actions: LiveReadingActions = {
      moveForward() {
        const { script, position, summary } = get();
        if (position < script.lines.length - 1) moveToPosition(position + 1);
        else if (summary) set({ isCurtainClosed: true, toastFinds: [] });
        else if (hasFailedWrite) queuePositionWrite();
      },
      moveBackward() {
        const { position, isCurtainClosed } = get();
        if (isCurtainClosed) set({ isCurtainClosed: false });
        else if (position > 0) moveToPosition(position - 1);
      },
      recordPaint() {
        const { script, position, slots } = get();
        const nextPosition = position + 1 < script.lines.length ? position + 1 : null;
        set({ painted: { position, slotIndex: slots.shownIndex }, slots: preloadPosition(slots, nextPosition) });
      },
      setTvMode(isTvMode) {
        set({ isTvMode });
        return services.reading.setTvMode(sessionId, isTvMode);
      },
      async recastReading(setup) {
        await flushWrites();
        replaceReading(await services.reading.recastReading(sessionId, setup));
      },
      dismissToast: () => set({ toastFinds: [] }),
      async stopAtSceneEnd() {
        await flushWrites();
        await services.reading.stopAtSceneEnd(sessionId);
      },
      async pauseReading() {
        try {
          await flushWrites();
          await services.reading.pauseReading(sessionId);
        } catch (error) {
          reportWriteFailure(error, actions.pauseReading);
        }
      },
    };

    const scriptState = deriveScriptState(opened);
    return {
      ...scriptState,
      slots: createLineSlots(scriptState.position),
      painted: { position: scriptState.position, slotIndex: 0 },
      initialPosition: scriptState.position,
      toastFinds: opened.finds,
      isCurtainClosed: false,
      isTvMode: opened.session.tvMode || services.adapters.display.isConnected(),
      actions,
    };
  });
}

export function selectCurrentLine({ script, position }: LiveReadingState): StageLine {
  return script.lines[position];
}

export function selectPaintedLine({ script, painted }: LiveReadingState): StageLine {
  return script.lines[painted.position];
}

export function selectPaintedSceneIndex(state: LiveReadingState): number {
  return selectPaintedLine(state).sceneIndex;
}

/** True on the first line, and on the line at which an unfinished reading resumed. */
export function isOpeningPosition({ initialPosition, summary }: LiveReadingState, position: number): boolean {
  return position === 0 || (position === initialPosition && !summary);
}

export const LiveReadingContext = createContext<LiveReadingStore | null>(null);

export function useLiveReadingStore(): LiveReadingStore {
  const store = use(LiveReadingContext);
  if (!store) throw new Error('useLiveReadingStore must be called inside LiveReadingContext');
  return store;
}

export function useLiveReading<Value>(selector: (state: LiveReadingState) => Value): Value {
  return useStore(useLiveReadingStore(), selector);
}

export function useLiveActions(): LiveReadingActions {
  return useLiveReading(({ actions }) => actions);
}
