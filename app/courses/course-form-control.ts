import type { Control } from 'react-hook-form';

import type { CourseFields, CourseFormValues } from '@/lib/golf/course-form';

export type CourseFormControl = Control<CourseFormValues, unknown, CourseFields>;
