import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { ServicesContext } from '../../src/context/ServicesContext';
import { createQueryClient } from '../../src/hooks/createQueryClient';
import { useDiscardReel } from '../../src/hooks/useReels';
import { useStartup } from '../../src/hooks/useStartup';
import { useVideoImport } from '../../src/hooks/useVideoImport';
import { deleteSessions } from '../../src/operations/deleteSessions';
import { writeReel } from '../../src/reels/store';
import { listAllVideos } from '../../src/videos/store';
import {
  createTestServices,
  type TestServices,
} from '../../test/createTestServices';
import { createReelFixture } from '../../test/fixtures/reel';
import { seedReel } from '../../test/seedReel';

let services: TestServices;

beforeEach(async () => {
  jest.useFakeTimers();
  services = createTestServices();
  await seedReel(services);
});
afterEach(() => jest.useRealTimers());

async function launchApp() {
  const queryClient = createQueryClient(services.database);
  const wrapper = ({ children }: { children: ReactNode }): ReactElement => (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
  const { result } = await renderHook(
    () => ({
      startup: useStartup(),
      videoImport: useVideoImport(null),
      discardMutation: useDiscardReel(),
    }),
    { wrapper },
  );
  await advanceTime(1);
  return result;
}

function advanceTime(durationMs: number): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function discardSeededReel(): Promise<void> {
  const hooks = await launchApp();
  await act(() => hooks.current.discardMutation.mutate('reel-1'));
  await advanceTime(1);
}

describe('discarding a reel', () => {
  it('removes a video with its last reel', async () => {
    await discardSeededReel();
    expect(await services.database.read(listAllVideos)).toEqual([]);
  });

  it('releases a video with its last reel', async () => {
    await discardSeededReel();
    expect(services.videoLibrary.releasedAssetUris).toEqual([
      'videos/match.mp4',
    ]);
  });

  it('keeps a video that another reel uses', async () => {
    await services.database.write(transaction =>
      writeReel(transaction, createReelFixture({ id: 'reel-2' })),
    );
    await discardSeededReel();
    expect(services.videoLibrary.releasedAssetUris).toEqual([]);
  });
});

describe('a pick without a record', () => {
  beforeEach(async () => {
    services.videoLibrary.queuePick({});
    await services.videoLibrary.pickVideos();
  });

  it('is not released during the launch', async () => {
    await launchApp();
    expect(services.videoLibrary.releasedAssetUris).toEqual([]);
  });

  it('is released after the launch', async () => {
    await launchApp();
    await advanceTime(60_000);
    expect(services.videoLibrary.releasedAssetUris).toEqual([
      'picked/1/match.mov',
    ]);
  });

  it('is kept when the data has a newer format, whose records may name it', async () => {
    services.keyValueStore.textByKey.set('formatVersion', '2');
    const { keyValueStore, videoLibrary } = services;
    services = createTestServices({ keyValueStore, videoLibrary });
    await launchApp();
    await advanceTime(60_000);
    expect(videoLibrary.releasedAssetUris).toEqual([]);
  });
});

describe('while the picker is open', () => {
  let cancelPick: () => void;

  beforeEach(async () => {
    jest
      .spyOn(services.videoLibrary, 'pickVideos')
      .mockReturnValue(
        new Promise(resolve => (cancelPick = () => resolve([]))),
      );
    const hooks = await launchApp();
    await deleteSessions(services, ['session-1']);
    await act(() => hooks.current.videoImport.pickVideos());
    await advanceTime(60_000);
  });

  it("keeps a deleted session's video, which may be the one being picked", () => {
    expect(services.videoLibrary.releasedAssetUris).toEqual([]);
  });

  it('releases that video once the import has ended', async () => {
    cancelPick();
    await advanceTime(60_000);
    expect(services.videoLibrary.releasedAssetUris).toEqual([
      'videos/match.mp4',
    ]);
  });
});
