import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { ServicesContext } from '../../src/context/ServicesContext';
import { createQueryClient } from '../../src/hooks/createQueryClient';
import {
  useFailedTapCount,
  useMarkRecorder,
} from '../../src/hooks/useMarkRecorder';
import { useMarks, useTimelineMarks } from '../../src/hooks/useMarks';
import { useSession, useSessions } from '../../src/hooks/useSessions';
import { useStorageProblems } from '../../src/hooks/useStorageProblems';
import { useTagMarkCounts, useTags } from '../../src/hooks/useTags';
import {
  useHasNewerWatchMessage,
  useWatchStatus,
  useWatchSync,
} from '../../src/hooks/useWatch';
import { deleteAllData } from '../../src/operations/deleteAllData';
import { addMark } from '../../src/operations/markOperations';
import { runStartup } from '../../src/operations/runStartup';
import { deleteTag } from '../../src/operations/tagOperations';
import {
  createTestServices,
  type TestServices,
} from '../../test/createTestServices';
import { createMarkSeries } from '../../test/fixtures/records';
import { createMarkMessage } from '../../test/fixtures/watchMessages';
import { seedSession } from '../../test/seedSession';

const draft = {
  sessionId: 'session-1',
  offsetMs: 100_000,
  tagId: 'tag-goal',
  note: '',
};

let services: TestServices;
let wrapper: (props: { children: ReactNode }) => ReactElement;

beforeEach(async () => {
  services = createTestServices();
  await runStartup(services);
  await seedSession(services, createMarkSeries(120));
  const queryClient = createQueryClient(services.database);
  wrapper = ({ children }) => (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
});

/** Renders a hook, and waits until it returns something other than undefined. */
async function renderLoadedHook<Result>(useHook: () => Result) {
  const rendered = await renderHook(useHook, { wrapper });
  await waitFor(() => expect(rendered.result.current).toBeDefined());
  return rendered;
}

describe('useSessions', () => {
  it('shows a new session, whoever wrote it', async () => {
    const { result } = await renderLoadedHook(() => useSessions().data);
    await seedSession(services, [], { id: 'session-2' });
    await waitFor(() => expect(result.current).toHaveLength(2));
  });

  it('shows a new mark without scanning the sessions again', async () => {
    const { result } = await renderLoadedHook(() => useSessions().data);
    services.keyValueStore.failingMethods.add('getAllKeys');
    await addMark(services, draft);
    await waitFor(() =>
      expect(result.current?.[0]?.summary.markCount).toBe(121),
    );
  });
});

describe('useSession', () => {
  it('turns to null when all data is deleted', async () => {
    const { result } = await renderLoadedHook(
      () => useSession('session-1').data,
    );
    await deleteAllData(services);
    await waitFor(() => expect(result.current).toBeNull());
  });
});

describe('useMarks', () => {
  it('never starts from marks that changed while it was unmounted', async () => {
    const { unmount } = await renderLoadedHook(
      () => useMarks('session-1').data,
    );
    await unmount();
    await addMark(services, draft);
    const markCounts = new Set<number | undefined>();
    await renderHook(() => markCounts.add(useMarks('session-1').data?.length), {
      wrapper,
    });
    await waitFor(() => expect([...markCounts]).toEqual([undefined, 121]));
  });
});

describe('useTimelineMarks', () => {
  it('renders the first page, then all marks', async () => {
    const markCounts = new Set<number | undefined>();
    await renderHook(
      () => markCounts.add(useTimelineMarks('session-1').data?.length),
      { wrapper },
    );
    await waitFor(() => expect([...markCounts]).toEqual([undefined, 50, 120]));
  });
});

describe('useTagMarkCounts', () => {
  it('follows a reassignment', async () => {
    await addMark(services, draft);
    const { result } = await renderLoadedHook(() => useTagMarkCounts().data);
    await deleteTag(services, {
      tagId: 'tag-goal',
      replacementTagId: 'tag-save',
    });
    await waitFor(() => expect(result.current).toEqual({ 'tag-save': 1 }));
  });
});

describe('useMarkRecorder', () => {
  it('keeps a failed tap after its screen unmounts', async () => {
    const marking = await renderLoadedHook(useMarkRecorder);
    services.keyValueStore.failNextCall('setMany');
    await marking.result.current.recordTap('session-1', null);
    await marking.unmount();
    const { result } = await renderLoadedHook(useFailedTapCount);
    expect(result.current).toBe(1);
  });
});

describe('useStorageProblems', () => {
  it('reports a record that a later read skips', async () => {
    const { result } = await renderLoadedHook(() => useStorageProblems().data);
    services.keyValueStore.textByKey.set('tags', '[{}]');
    await renderLoadedHook(() => useTags().data);
    await waitFor(() => expect(result.current?.skippedRecordCount).toBe(1));
  });
});

describe('useWatchSync', () => {
  function renderWithSync<Result>(useHook: () => Result) {
    return renderLoadedHook(() => {
      useWatchSync();
      return useHook();
    });
  }

  it('updates the watch status', async () => {
    const { result } = await renderWithSync(() => useWatchStatus().data);
    await act(() => services.watchLink.setStatus('unreachable'));
    await waitFor(() => expect(result.current).toBe('unreachable'));
  });

  it('flags a message of a newer version', async () => {
    const { result } = await renderWithSync(useHasNewerWatchMessage);
    services.watchLink.deliverMessages([
      { ...createMarkMessage(1000), version: 2 },
    ]);
    await waitFor(() => expect(result.current).toBe(true));
  });
});
