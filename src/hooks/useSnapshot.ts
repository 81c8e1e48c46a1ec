import { useGetSnapshotQuery } from '../api/generated';

/** The navigator keeps the snapshot current, so a screen that opens does not refetch it. */
export function useSnapshot() {
  return useGetSnapshotQuery(undefined, { refetchOnMountOrArgChange: false });
}
