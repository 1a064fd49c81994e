import type { ReactElement } from 'react';
import { getErrorMessage, type FallbackProps } from 'react-error-boundary';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/controls/button';
import { GreenIllustration } from '@/components/illustrations/green-illustration';
import { EmptyState } from '@/components/layout/empty-state';
import { Footer, Screen } from '@/components/layout/screen';
import { NewerDatabaseError } from '@/lib/data/sqlite/prepare-database';

export function ErrorScreen({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  const isNewer = error instanceof NewerDatabaseError;
  return (
    <Screen>
      <EmptyState
        illustration={<GreenIllustration />}
        title={isNewer ? 'Fairmind needs an update.' : 'Something went wrong.'}
        message={
          isNewer
            ? 'A newer version saved your rounds. Update the app to open them. Nothing has been changed.'
            : 'Nothing has been deleted. Try again, and if this keeps happening, free up some storage and restart your phone.'
        }
      >
        <Button label="Try again" onPress={() => resetErrorBoundary()} />
      </EmptyState>
      <Footer>
        <AppText variant="small" align="center" numberOfLines={3} selectable>
          Details: {getErrorMessage(error)}
        </AppText>
      </Footer>
    </Screen>
  );
}
