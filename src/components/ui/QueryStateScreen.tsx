import { QueryState, type QueryStatus } from './QueryState';
import { Screen, ScreenScroll } from './Screen';
import { ScreenHeader } from './ScreenHeader';

interface QueryStateScreenProps {
  title: string;
  query: QueryStatus;
  errorTitle: string;
}

/** Replaces a form screen while the data that it needs is loading, failed or deleted. */
export function QueryStateScreen({
  title,
  query,
  errorTitle,
}: QueryStateScreenProps) {
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <ScreenScroll>
        <QueryState query={query} data={undefined} errorTitle={errorTitle} />
      </ScreenScroll>
    </Screen>
  );
}
