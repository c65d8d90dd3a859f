import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { usePhone } from '../../hooks/usePhone';
import { useWatched } from '../../hooks/useWatched';
import { listSnapshots } from '../../snapshots/shelf';

export function useSnapshots() {
  const { ports, snapshots } = usePhone();
  return useQuery({
    queryKey: ['snapshots', useWatched(snapshots.rotations)],
    queryFn: () => listSnapshots(ports),
    placeholderData: keepPreviousData,
  });
}
