import { moveFile } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { launchImageLibrary, type Asset } from 'react-native-image-picker';
import { pickVideos } from '../../src/native/pickVideos';

const mockFilePaths = new Set<string>();

jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  LibraryDirectoryPath: '/Library',
  mkdir: jest.fn(),
  exists: (path: string) => Promise.resolve(mockFilePaths.has(path)),
  unlink: (path: string) => Promise.resolve(mockFilePaths.delete(path)),
  moveFile: jest.fn(),
}));

const VIDEO_DIRECTORY = '/Library/Application Support/videos';

function moveFakeFile(fromPath: string, toPath: string): Promise<void> {
  mockFilePaths.delete(fromPath);
  mockFilePaths.add(toPath);
  return Promise.resolve();
}

function createTemporaryAsset(name: string): Asset {
  mockFilePaths.add(`/tmp/${name}`);
  return { uri: `file:///tmp/${name}`, fileName: 'IMG_0001.MOV' };
}

function setPickedAssets(
  ...assets: (Asset & { errorMessage?: string })[]
): void {
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets });
}

beforeEach(() => {
  mockFilePaths.clear();
  jest.mocked(moveFile).mockImplementation(moveFakeFile);
});

afterEach(() => jest.restoreAllMocks());

describe('pickVideos on iOS', () => {
  it('stores two videos with the same fileName as separate files', async () => {
    setPickedAssets(
      createTemporaryAsset('A.MOV'),
      createTemporaryAsset('B.MOV'),
    );

    expect(await pickVideos()).toMatchObject([
      { assetUri: 'A.MOV', fileName: 'IMG_0001.MOV' },
      { assetUri: 'B.MOV', fileName: 'IMG_0001.MOV' },
    ]);
    expect([...mockFilePaths]).toEqual([
      `${VIDEO_DIRECTORY}/A.MOV`,
      `${VIDEO_DIRECTORY}/B.MOV`,
    ]);
  });

  it('converts the timestamp to UTC', async () => {
    setPickedAssets({
      ...createTemporaryAsset('A.MOV'),
      timestamp: '2027-01-09T15:00:00.250+0200',
    });

    expect(await pickVideos()).toMatchObject([
      { pickerTimestamp: '2027-01-09T13:00:00.250Z' },
    ]);
  });

  it('deletes the other files when the picker cannot load one video', async () => {
    setPickedAssets(createTemporaryAsset('A.MOV'), {
      errorMessage: 'Error Domain=NSItemProviderErrorDomain Code=-1000',
    });

    await expect(pickVideos()).rejects.toMatchObject({ code: 'libraryFailed' });
    expect([...mockFilePaths]).toEqual([]);
  });

  it('deletes the moved and unmoved files when one move fails', async () => {
    setPickedAssets(...['A.MOV', 'B.MOV', 'C.MOV'].map(createTemporaryAsset));
    jest
      .mocked(moveFile)
      .mockImplementationOnce(moveFakeFile)
      .mockRejectedValueOnce(new Error('EIO'));

    await expect(pickVideos()).rejects.toThrow('EIO');
    expect([...mockFilePaths]).toEqual([]);
  });

  it('rejects with storageFull when the underlying error is ENOSPC', async () => {
    setPickedAssets({
      errorMessage:
        'Error Domain=NSItemProviderErrorDomain Code=-1000 UserInfo={NSUnderlyingError=0x1 {Error Domain=NSPOSIXErrorDomain Code=28 "No space left on device"}}',
    });

    await expect(pickVideos()).rejects.toMatchObject({ code: 'storageFull' });
  });

  it('rejects with permissionDenied when library access is denied', async () => {
    jest
      .mocked(launchImageLibrary)
      .mockResolvedValue({ errorCode: 'permission' });

    await expect(pickVideos()).rejects.toMatchObject({
      code: 'permissionDenied',
    });
  });

  it('resolves to an empty array when the user cancels', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });

    expect(await pickVideos()).toEqual([]);
  });
});

describe('pickVideos on Android', () => {
  it('returns the content URI as assetUri', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    setPickedAssets({ uri: 'content://media/picker/18', fileName: '18.mp4' });

    expect(await pickVideos()).toEqual([
      {
        assetUri: 'content://media/picker/18',
        fileName: '18.mp4',
        pickerTimestamp: null,
      },
    ]);
  });
});
