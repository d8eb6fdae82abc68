import type { ComponentProps } from 'react';

import { QueryView } from './query-view';
import { Screen } from './screen';

interface LoadingScreenProps extends Omit<ComponentProps<typeof QueryView>, 'children'> {
  title: string;
}

/** Shown instead of a screen until its `query` has data: the loading, offline and error states. */
export function LoadingScreen({ title, ...queryViewProps }: LoadingScreenProps) {
  return (
    <Screen title={title}>
      <QueryView {...queryViewProps}>{() => null}</QueryView>
    </Screen>
  );
}
