import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import {
  addTag,
  deleteTag,
  moveTag,
  updateTag,
  type TagDraft,
} from '../operations/tagOperations';
import { listSessions, type SessionSummary } from '../sessions/store';
import type { Tag } from '../tags/model';
import { listTags } from '../tags/store';
import { queryKeys } from './queryKeys';

/** In the user's order. */
export function useTags(): UseQueryResult<Tag[]> {
  const { database } = useServices();
  return useQuery({
    queryKey: queryKeys.tags,
    queryFn: () => database.read(listTags),
  });
}

function sumMarkCounts(sessions: SessionSummary[]): Record<string, number> {
  const totalByTagId: Record<string, number> = {};
  for (const { summary } of sessions) {
    for (const [tagId, count] of Object.entries(summary.markCountByTagId)) {
      totalByTagId[tagId] = (totalByTagId[tagId] ?? 0) + count;
    }
  }
  return totalByTagId;
}

/** The number of marks in all sessions, by tag id. A tag without marks has no entry. */
export function useTagMarkCounts(): UseQueryResult<Record<string, number>> {
  const { database } = useServices();
  return useQuery({
    queryKey: queryKeys.sessionList,
    queryFn: () => database.read(listSessions),
    select: sumMarkCounts,
  });
}

export function useAddTag(): UseMutationResult<Tag, Error, TagDraft> {
  const services = useServices();
  return useMutation({ mutationFn: draft => addTag(services, draft) });
}

export function useUpdateTag(): UseMutationResult<
  void,
  Error,
  { tagId: string; changes: Partial<TagDraft> }
> {
  const services = useServices();
  return useMutation({ mutationFn: input => updateTag(services, input) });
}

export function useMoveTag(): UseMutationResult<
  void,
  Error,
  { tagId: string; toIndex: number }
> {
  const services = useServices();
  return useMutation({ mutationFn: input => moveTag(services, input) });
}

export function useDeleteTag(): UseMutationResult<
  void,
  Error,
  { tagId: string; replacementTagId: string | null }
> {
  const services = useServices();
  return useMutation({ mutationFn: input => deleteTag(services, input) });
}
