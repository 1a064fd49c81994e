import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/controls/chip';
import { PAGE_MARGIN, SPACING } from '@/constants/layout';
import type { PlayedCourse } from '@/lib/stats/played-courses';

type CourseFilterProps = {
  courses: PlayedCourse[];
  /** Null selects all courses. */
  selectedId: string | null;
  onSelect: (courseId: string | null) => void;
};

export function CourseFilter({ courses, selectedId, onSelect }: CourseFilterProps): ReactElement {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Course"
      showsHorizontalScrollIndicator={false}
      style={styles.filter}
      contentContainerStyle={styles.chips}
    >
      {[{ id: null, name: 'All courses' }, ...courses].map(({ id, name }) => (
        <Chip key={id} label={name} isSelected={id === selectedId} onPress={() => onSelect(id)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  filter: { flexGrow: 0, flexShrink: 0, marginHorizontal: -PAGE_MARGIN },
  chips: { gap: SPACING.sm, paddingHorizontal: PAGE_MARGIN, paddingBottom: SPACING.xl },
});
