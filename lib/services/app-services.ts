import type { ComponentType } from 'react';

import type { CatalogSource } from '@/lib/data/load-catalog';
import type { Repository } from '@/lib/data/repository';
import type { RoundPointer } from '@/lib/data/round-pointer';

export type HapticKind = 'selection' | 'pulse' | 'success';

/** The picker is open while it is mounted; `onDismiss` asks to unmount it. Dates are `YYYY-MM-DD` in the local time zone. */
export type DatePickerProps = {
  date: string;
  maximumDate: string;
  accentColor: string;
  onSelect: (date: string) => void;
  onDismiss: () => void;
};

/** Everything that the app needs from the device. Each entry point passes its own implementation. */
export type AppServices = {
  openRepository: () => Promise<Repository>;
  roundPointer: RoundPointer;
  catalog: CatalogSource;
  triggerHaptic: (kind: HapticKind) => Promise<void>;
  /** Keeps the screen awake while it is mounted. */
  KeepAwake: ComponentType;
  DatePicker: ComponentType<DatePickerProps>;
  getNow: () => Date;
  createId: () => string;
  appVersion: string;
  /** Multiplies text sizes in addition to the system text size. */
  textScale: number;
};
