import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { StartRoundButton } from '@/app/round-actions/start-round-button';
import { useEndRound } from '@/app/round-actions/use-end-round';
import { AppText } from '@/components/app-text';
import { EmptyState } from '@/components/layout/empty-state';
import { TabHeader } from '@/components/layout/headers';
import { LoadingState } from '@/components/layout/loading-state';
import { Screen } from '@/components/layout/screen';
import { useScrollDivider } from '@/components/layout/use-scroll-divider';
import { PAGE_MARGIN, SPACING } from '@/constants/layout';
import { formatMonth } from '@/lib/format/dates';
import { useQuery } from '@/lib/services/use-query';

import { readRoundList } from './read-round-list';
import { ScorecardIllustration } from './scorecard-illustration';
import { SwipeableRoundRow } from './swipeable-round-row';

export function RoundsScreen(): ReactElement {
  const { data: items, reload } = useQuery(readRoundList, undefined);
  const { confirmDeleteRound } = useEndRound(reload);
  const scrollDivider = useScrollDivider();
  return (
    <Screen>
      <TabHeader title="Rounds" />
      {items === undefined && <LoadingState />}
      {items?.length === 0 && (
        <EmptyState
          illustration={<ScorecardIllustration />}
          title="Your rounds will be here."
          message="Each one keeps its scorecard, its insights and how every hole felt."
        >
          <StartRoundButton variant="outlined" />
        </EmptyState>
      )}
      {items !== undefined && items.length > 0 && (
        <FlashList
          {...scrollDivider}
          data={items}
          keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
          getItemType={(item) => typeof item}
          renderItem={({ item }) =>
            typeof item === 'string' ? (
              <AppText variant="caption" role="heading" style={styles.month}>
                {formatMonth(item)}
              </AppText>
            ) : (
              <SwipeableRoundRow round={item} onDelete={confirmDeleteRound} />
            )
          }
          // By default a new first row would be inserted above the viewport, out of sight.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.content}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.xl },
  month: { paddingHorizontal: PAGE_MARGIN, paddingTop: SPACING.lg },
});
