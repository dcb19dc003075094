import { useQueryClient } from '@tanstack/react-query';

import { QueryView, StaleDataNotice } from './QueryView';
import { ScrollScreen } from './Screen';

/** A scrolling screen that shows one query, with its states and pull to refresh. */
export function QueryScreen({ header, footer, query, skeletonShapes, children }) {
  const queryClient = useQueryClient();
  const hasContent = query.data !== undefined && !query.error?.isRejection;

  return (
    <ScrollScreen
      header={header}
      footer={hasContent && footer}
      onRefresh={() => queryClient.invalidateQueries()}
    >
      <StaleDataNotice query={query} />
      <QueryView query={query} skeletonShapes={skeletonShapes}>
        {children}
      </QueryView>
    </ScrollScreen>
  );
}
