import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { HapticPressable } from '@/components/controls/haptic-pressable';
import { Fill } from '@/components/layout/row';
import { createThemedStyles } from '@/components/theme';
import { PAGE_MARGIN, SPACING } from '@/constants/layout';
import type { CourseListing } from '@/lib/data/repository';
import { joinDetails } from '@/lib/format/labels';
import { splitByMatches } from '@/lib/golf/course-search';

import type { CourseList } from './read-course-list';

/** A string is a section title. */
type ListItem = string | CourseListing;

function CourseRow({ course, query }: { course: CourseListing; query: string }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const holes = `${course.holeCount} holes`;
  function openSetup(): void {
    Keyboard.dismiss();
    navigation.navigate('RoundSetup', { courseId: course.id });
  }
  return (
    <HapticPressable
      aria-label={joinDetails(course.name, course.city, holes)}
      onPress={openSetup}
      style={styles.row}
    >
      <Fill>
        <AppText variant="label">
          {splitByMatches(course.name, query).map(({ text, isMatch }, index) =>
            isMatch ? (
              <AppText key={index} variant="numeral" color="primary">
                {text}
              </AppText>
            ) : (
              text
            ),
          )}
        </AppText>
        {course.city !== '' && <AppText variant="small">{course.city}</AppText>}
      </Fill>
      <AppText variant="small">{holes}</AppText>
    </HapticPressable>
  );
}

export function CourseResults({
  list,
  emptyState,
}: {
  list: CourseList;
  emptyState: ReactElement | null;
}): ReactElement {
  const styles = useStyles();
  const items = list.sections.flatMap(({ title, courses }): ListItem[] =>
    courses.length > 0 ? [title, ...courses] : [],
  );
  return (
    <FlashList
      // A new list starts at the top.
      key={`${list.query}|${list.sections[0].courses[0]?.id}`}
      data={items}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => typeof item}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <AppText variant="caption" role="heading" style={styles.title}>
            {item}
          </AppText>
        ) : (
          <CourseRow course={item} query={list.query} />
        )
      }
      ListEmptyComponent={emptyState}
      ListFooterComponent={
        list.completeness === 'truncated' ? (
          <View style={styles.title}>
            <AppText variant="small" align="center">
              These are the closest matches. Add a word or a city to narrow them.
            </AppText>
          </View>
        ) : null
      }
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { paddingHorizontal: PAGE_MARGIN, paddingBottom: SPACING.lg },
  title: { paddingTop: SPACING.xl },
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
}));
