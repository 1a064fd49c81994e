import type { Repository } from '@/lib/data/repository';
import { getCalendarDate } from '@/lib/format/dates';
import type { Settings } from '@/lib/golf/settings';

import type { AppServices, HapticKind } from './app-services';
import { createRequiredContext } from './create-required-context';

export type SettingsState = { settings: Settings; setSettings: (settings: Settings) => void };

export const [ServicesContext, useServices] = createRequiredContext<AppServices>('ServicesContext');
export const [RepositoryContext, useRepository] = createRequiredContext<Repository>('RepositoryContext');
export const [SettingsContext, useSettings] = createRequiredContext<SettingsState>('SettingsContext');

/** Returns a function that triggers a haptic unless the setting is off. A failed haptic is ignored. */
export function useHaptics(): (kind: HapticKind) => void {
  const { triggerHaptic } = useServices();
  const isEnabled = useSettings().settings.haptics;
  return (kind) => {
    if (isEnabled) triggerHaptic(kind).catch(() => undefined);
  };
}

export function useToday(): string {
  'use no memo'; // The compiler would cache the date for the lifetime of the screen.
  return getCalendarDate(useServices().getNow());
}
