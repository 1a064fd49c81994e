import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { AppText } from '@/components/app-text';
import { HapticPressable } from '@/components/controls/haptic-pressable';
import { SwitchRow } from '@/components/controls/switch-row';
import { Icon } from '@/components/icon';
import { StackHeader } from '@/components/layout/headers';
import { Fill } from '@/components/layout/row';
import { Screen, ScrollBody, useBottomPadding } from '@/components/layout/screen';
import { useOverlays } from '@/components/overlays/overlay-context';
import { useWrite } from '@/components/overlays/use-write';
import { createThemedStyles } from '@/components/theme';
import type { ColorToken } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import type { RecordCounts, Repository } from '@/lib/data/repository';
import { updateRoundPointer } from '@/lib/data/round-pointer';
import { formatCount } from '@/lib/format/numbers';
import { DEFAULT_SETTINGS, type Settings } from '@/lib/golf/settings';
import { useRepository, useServices, useSettings } from '@/lib/services/contexts';
import { useQuery } from '@/lib/services/use-query';

import { DeleteAllSheet } from './delete-all-sheet';

const SWITCHES = [
  { key: 'autoAdvance', title: 'Auto-advance', detail: 'Move to the next hole once this one is saved.' },
  { key: 'haptics', title: 'Haptics', detail: 'Feel every tap and each breathing phase.' },
] as const;

const readCounts = (repository: Repository): Promise<RecordCounts> => repository.countRecords();

function RowText({
  title,
  detail,
  color,
}: {
  title: string;
  detail: string;
  color?: ColorToken;
}): ReactElement {
  return (
    <Fill>
      <AppText variant="label" color={color}>
        {title}
      </AppText>
      <AppText variant="small">{detail}</AppText>
    </Fill>
  );
}

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const styles = useStyles();
  const repository = useRepository();
  const { roundPointer, appVersion } = useServices();
  const { settings, setSettings } = useSettings();
  const { showSheet, hideSheet, showSaveError, hideToast } = useOverlays();
  const runWrite = useWrite();
  const paddingBottom = useBottomPadding();
  const { data: counts } = useQuery(readCounts, undefined);
  const storedSummary = counts
    ? `${formatCount(counts.roundCount, 'round')} and ${formatCount(counts.courseCount, 'course')}`
    : 'Your rounds and courses';

  // Not through useWrite, which would drop a tap made while the previous write runs.
  function saveSettings(changed: Settings): void {
    hideToast();
    setSettings(changed);
    repository
      .saveSettings(changed)
      .catch((error: unknown) => showSaveError(error, () => saveSettings(changed)));
  }

  async function deleteAllData(): Promise<void> {
    await repository.deleteAllData();
    await updateRoundPointer(roundPointer, null);
    setSettings(DEFAULT_SETTINGS);
    hideSheet();
    navigation.goBack();
  }

  return (
    <Screen>
      <StackHeader title="Settings" />
      <ScrollBody contentContainerStyle={{ paddingBottom }}>
        <AppText variant="caption" role="heading" style={styles.heading}>
          On the course
        </AppText>
        {SWITCHES.map(({ key, title, detail }) => (
          <SwitchRow
            key={key}
            label={title}
            isOn={settings[key]}
            onToggle={() => saveSettings({ ...settings, [key]: !settings[key] })}
            style={styles.row}
          >
            <RowText title={title} detail={detail} />
          </SwitchRow>
        ))}
        <AppText variant="caption" role="heading" style={styles.heading}>
          Your data
        </AppText>
        <View accessible style={styles.row}>
          <RowText title="Stored on this phone" detail={`${storedSummary}. No account, nothing sent.`} />
          <Icon name="lock" color="secondaryText" />
        </View>
        <HapticPressable
          aria-label="Delete all data"
          onPress={() =>
            showSheet(
              <DeleteAllSheet storedSummary={storedSummary} onConfirm={() => runWrite(deleteAllData)} />,
            )
          }
          style={styles.row}
        >
          <RowText
            title="Delete all data"
            detail="Every round, your courses and your settings."
            color="error"
          />
          <Icon name="forward" color="secondaryText" />
        </HapticPressable>
        <View style={styles.about}>
          <AppText variant="label">Fairmind {appVersion}</AppText>
          <AppText variant="small" align="center">
            Contains data from OpenGolfAPI (opengolfapi.org), available under the Open Database License (ODbL)
            1.0.
          </AppText>
        </View>
      </ScrollBody>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  heading: { marginTop: SPACING.xxl },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  about: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    paddingTop: SPACING.xxxl,
  },
}));
