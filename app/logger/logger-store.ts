import type { Repository } from '@/lib/data/repository';
import type { HoleDraft } from '@/lib/golf/hole';
import {
  applyHoleChange,
  convertDraftToEntry,
  hasOnlyDefaults,
  type HoleChange,
} from '@/lib/golf/hole-draft';
import { findHole, type RoundDetail } from '@/lib/golf/round';
import { requireRound } from '@/lib/golf/round-rules';

import {
  getFailedHoles,
  getHoleStatus,
  getHoleValues,
  type LoggerState,
  type UnsavedHole,
} from './logger-state';

type LoggerStoreOptions = {
  repository: Repository;
  round: RoundDetail;
  holeNumber: number;
  onWriteError: (error: unknown, retry: () => unknown) => void;
  /** Called after a successful write that leaves no failed one. */
  onAllSaved: () => void;
};

function getArrivalState(
  state: Pick<LoggerState, 'round' | 'unsavedHoles'>,
  holeNumber: number,
): LoggerState {
  const wasLoggedOnArrival = findHole(state.round.entries, holeNumber) !== undefined;
  return { ...state, form: getHoleValues(state, holeNumber), wasLoggedOnArrival };
}

/**
 * The state of one logger screen. A tap changes it synchronously and then writes the whole hole. The
 * repository applies writes in call order, so the last tap is the one stored.
 */
export class LoggerStore {
  private state: LoggerState;
  private readonly listeners = new Set<() => void>();

  constructor(private readonly options: LoggerStoreOptions) {
    this.state = getArrivalState({ round: options.round, unsavedHoles: {} }, options.holeNumber);
  }

  getState = (): LoggerState => this.state;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  openHole(holeNumber: number): void {
    this.setState(getArrivalState(this.state, holeNumber));
  }

  /** Changes the open hole. A function receives the current values, which a render may not have shown yet. */
  updateForm(change: HoleChange | ((form: HoleDraft) => HoleChange)): Promise<void> {
    const form = applyHoleChange(
      this.state.form,
      typeof change === 'function' ? change(this.state.form) : change,
    );
    this.setState({ form });
    return this.writeHole(form);
  }

  setResetUsed(holeNumber: number, resetUsed: boolean): Promise<void> {
    if (holeNumber === this.state.form.holeNumber) return this.updateForm({ resetUsed });
    return this.writeHole({ ...getHoleValues(this.state, holeNumber), resetUsed });
  }

  /** A hole that holds nothing but the reset becomes untouched again; only that write rejects on failure. */
  removeReset(holeNumber: number): Promise<void> {
    const isResetAlone = hasOnlyDefaults({ ...getHoleValues(this.state, holeNumber), resetUsed: false });
    return isResetAlone ? this.clearHole(holeNumber) : this.setResetUsed(holeNumber, false);
  }

  /** Restores the open hole's saved entry. A reset used since then is kept. */
  async discardEdit(): Promise<void> {
    const { round, form } = this.state;
    const entry = findHole(round.entries, form.holeNumber);
    if (entry) await this.updateForm({ ...entry, resetUsed: form.resetUsed });
  }

  /** Writes every unsaved hole again. Resolves to true when no failed write remains. */
  async flushWrites(): Promise<boolean> {
    await Promise.all(Object.values(this.state.unsavedHoles).map(({ draft }) => this.writeHole(draft)));
    return getFailedHoles(this.state).length === 0;
  }

  /** Rejects when the write fails. */
  async clearHole(holeNumber: number): Promise<void> {
    await this.options.repository.clearHole(this.state.round.id, holeNumber);
    const round = await this.readRound();
    this.setState({ round, unsavedHoles: this.replaceUnsavedHole(holeNumber, null) });
    if (holeNumber === this.state.form.holeNumber) this.openHole(holeNumber);
  }

  /** Rejects when the write fails. Only an untouched hole's score follows the new par. */
  async correctPar(holeNumber: number, par: number): Promise<void> {
    await this.options.repository.correctPar(this.state.round.id, holeNumber, par);
    const round = await this.readRound();
    const unsavedHole = this.state.unsavedHoles[holeNumber];
    const correctedHole = unsavedHole ? { ...unsavedHole, draft: { ...unsavedHole.draft, par } } : null;
    this.setState({ round, unsavedHoles: this.replaceUnsavedHole(holeNumber, correctedHole) });
    if (holeNumber !== this.state.form.holeNumber) return;
    if (getHoleStatus(this.state, holeNumber) === 'untouched') this.openHole(holeNumber);
    else this.setState({ form: { ...this.state.form, par } });
  }

  private async writeHole(draft: HoleDraft): Promise<void> {
    const { repository, onWriteError, onAllSaved } = this.options;
    const { holeNumber } = draft;
    const roundId = this.state.round.id;
    const pendingHole = { draft, hasFailed: false };
    // A later write of the same hole contains this one's values, and decides the hole's status.
    const isSuperseded = (): boolean => this.state.unsavedHoles[holeNumber] !== pendingHole;
    this.setState({ unsavedHoles: this.replaceUnsavedHole(holeNumber, pendingHole) });
    try {
      const entry = convertDraftToEntry(draft);
      await (entry ? repository.saveEntry(roundId, entry) : repository.saveDraft(roundId, draft));
      const round = await this.readRound();
      this.setState(
        isSuperseded() ? { round } : { round, unsavedHoles: this.replaceUnsavedHole(holeNumber, null) },
      );
      if (getFailedHoles(this.state).length === 0) onAllSaved();
    } catch (error) {
      if (isSuperseded()) return;
      this.setState({ unsavedHoles: this.replaceUnsavedHole(holeNumber, { draft, hasFailed: true }) });
      onWriteError(error, () => this.flushWrites());
    }
  }

  private async readRound(): Promise<RoundDetail> {
    const { id } = this.state.round;
    return requireRound(await this.options.repository.getRound(id), id);
  }

  private replaceUnsavedHole(holeNumber: number, hole: UnsavedHole | null): LoggerState['unsavedHoles'] {
    const { [holeNumber]: _replaced, ...otherHoles } = this.state.unsavedHoles;
    return hole ? { ...otherHoles, [holeNumber]: hole } : otherHoles;
  }

  private setState(change: Partial<LoggerState>): void {
    this.state = { ...this.state, ...change };
    this.listeners.forEach((listener) => listener());
  }
}
