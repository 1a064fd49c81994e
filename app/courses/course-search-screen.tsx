import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import type { ScreenProps } from '@/app/navigation/routes';
import { useCatalog } from '@/app/startup/catalog-provider';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/controls/button';
import { IconButton } from '@/components/controls/icon-button';
import { TextField } from '@/components/controls/text-field';
import { Icon } from '@/components/icon';
import { StackHeader } from '@/components/layout/headers';
import { LoadingState } from '@/components/layout/loading-state';
import { Footer, Screen } from '@/components/layout/screen';
import { StatusLine } from '@/components/layout/status-line';
import { ICON_SIZE, PAGE_MARGIN, SPACING } from '@/constants/layout';
import { MAX_NAME_LENGTH } from '@/lib/golf/course';
import { useQuery } from '@/lib/services/use-query';

import { CourseResults } from './course-results';
import { readCourseList } from './read-course-list';

function SearchHint({ query }: { query: string }): ReactElement {
  return (
    <View style={styles.hint}>
      <AppText variant="heading" align="center">
        {query === '' ? 'Where are you playing?' : `No course matches “${query}”.`}
      </AppText>
      <AppText color="secondaryText" align="center">
        {query === ''
          ? 'Type two or more letters of a course or its city. Search works without a signal.'
          : 'Check the spelling, or add it yourself. A name and the pars are enough.'}
      </AppText>
    </View>
  );
}

export function CourseSearchScreen({ navigation, route }: ScreenProps<'CourseSearch'>): ReactElement {
  const { status: catalogStatus, retryLoad } = useCatalog();
  const addedCourseId = route.params?.addedCourseId;
  // Text typed before a course was added is dropped, so that the added course is in view.
  const [input, setInput] = useState({ text: '', addedCourseId });
  const query = input.addedCourseId === addedCourseId ? input.text : '';
  const setQuery = (text: string): void => setInput({ text, addedCourseId });

  // The request changes when the catalog load ends, which repeats a search made during it.
  const isCatalogLoading = catalogStatus === 'loading';
  const request = useMemo(
    () => ({ query, addedCourseId, isCatalogLoading }),
    [query, addedCourseId, isCatalogLoading],
  );
  const { data: list } = useQuery(readCourseList, request);
  const isCatalogPending = list?.completeness === 'pending';

  return (
    <Screen>
      <StackHeader title="Choose a course" />
      <View style={styles.search}>
        <TextField
          label="Search courses"
          placeholder="Course name or city"
          value={query}
          onChangeText={setQuery}
          maxLength={MAX_NAME_LENGTH}
          autoCapitalize="words"
          enterKeyHint="search"
          leading={<Icon name="search" />}
          trailing={
            query !== '' && (
              <IconButton
                icon="close"
                label="Clear search"
                color="text"
                size={ICON_SIZE.md}
                onPress={() => setQuery('')}
              />
            )
          }
        />
        {isCatalogPending && <StatusLine icon="info" message="Loading the course catalog…" />}
        {catalogStatus === 'failed' && (
          <StatusLine
            icon="alert"
            color="error"
            message="The course catalog didn’t load."
            action={{ label: 'Try again', onPress: retryLoad }}
          />
        )}
      </View>
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        {list ? (
          <CourseResults
            list={list}
            emptyState={
              isCatalogPending || catalogStatus === 'failed' ? null : <SearchHint query={list.query} />
            }
          />
        ) : (
          <LoadingState />
        )}
        <Footer>
          <Button
            label="Add course"
            icon="plus"
            variant="outlined"
            onPress={() => navigation.navigate('CourseEditor', { initialName: query.trim() })}
          />
        </Footer>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: PAGE_MARGIN, paddingVertical: SPACING.xs },
  body: { flex: 1 },
  hint: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingTop: 72 },
});
