import { getClipVideo } from '../reels/clipQueries';
import { mergeWindows, type WindowGroup } from '../reels/deriveClips';
import type { VideoRef } from '../videos/model';
import { computeExportWindows, listVideoSpans } from './clipSource';
import type { ExportSource } from './ExportSource';
import {
  convertFrameCount,
  convertMsToFrames,
  findNearestFrameRate,
  formatFrameTime,
  type FrameRate,
} from './frameRates';
import { convertToSingleLine } from './text';
import {
  createMarkResolver,
  formatMarkLabel,
  type TimelineMark,
} from './timeline';
import { formatXml } from './xml';

interface Asset {
  id: string;
  formatId: string;
  rate: FrameRate;
  video: VideoRef;
}

function createAsset(video: VideoRef, videos: VideoRef[]): Asset {
  const index = videos.indexOf(video);
  return {
    formatId: `r${2 * index + 1}`,
    id: `r${2 * index + 2}`,
    rate: findNearestFrameRate(video.frameRate),
    video,
  };
}

function createFormatElement({ formatId, rate, video }: Asset): object {
  return {
    '@id': formatId,
    '@frameDuration': formatFrameTime(1, rate),
    '@width': video.width,
    '@height': video.height,
  };
}

function createAssetElement({ id, formatId, rate, video }: Asset): object {
  const fileName = convertToSingleLine(video.fileName);
  const frameCount = convertMsToFrames(video.durationMs, rate);
  return {
    '@id': id,
    '@name': fileName,
    '@start': '0s',
    '@duration': formatFrameTime(frameCount, rate),
    '@hasVideo': 1,
    '@hasAudio': video.hasAudio ? 1 : 0,
    '@format': formatId,
    'media-rep': {
      '@kind': 'original-media',
      '@src': encodeURIComponent(fileName),
    },
  };
}

function createMarkerElement(
  mark: TimelineMark,
  lastFrame: number,
  rate: FrameRate,
): object {
  // A marker on the clip's exclusive end would be outside the clip.
  const frame = Math.min(convertMsToFrames(mark.positionMs, rate), lastFrame);
  return {
    '@start': formatFrameTime(frame, rate),
    '@duration': formatFrameTime(1, rate),
    '@value': formatMarkLabel({ ...mark, note: '' }),
    '@note': mark.note === '' ? undefined : mark.note,
  };
}

/** `start` and the markers count the asset's frames. `offset` and `duration` count the sequence's. */
function createSequenceElement(source: ExportSource): object {
  const { videos } = source;
  const getAsset = (clip: WindowGroup) =>
    createAsset(getClipVideo(clip, videos), videos);
  const clips = mergeWindows(
    computeExportWindows(source, listVideoSpans(source)),
  );
  const [firstClip] = clips;
  if (firstClip === undefined) {
    throw new RangeError('source.videos must cover at least one mark');
  }
  const { rate: sequenceRate, formatId } = getAsset(firstClip);
  const resolveMark = createMarkResolver(source);
  const clipElements: object[] = [];
  let offsetFrames = 0;

  for (const clip of clips) {
    const asset = getAsset(clip);
    const inFrame = convertMsToFrames(clip.inMs, asset.rate);
    const outFrame = convertMsToFrames(clip.outMs, asset.rate);
    const durationFrames = convertFrameCount(
      outFrame - inFrame,
      asset.rate,
      sequenceRate,
    );
    const lastFrame =
      inFrame + convertFrameCount(durationFrames, sequenceRate, asset.rate) - 1;
    clipElements.push({
      '@ref': asset.id,
      '@name': formatMarkLabel(resolveMark(clip.windows[0])),
      '@offset': formatFrameTime(offsetFrames, sequenceRate),
      '@start': formatFrameTime(inFrame, asset.rate),
      '@duration': formatFrameTime(durationFrames, sequenceRate),
      '@format': asset.formatId,
      marker: clip.windows.map(mark =>
        createMarkerElement(resolveMark(mark), lastFrame, asset.rate),
      ),
    });
    offsetFrames += durationFrames;
  }

  return {
    '@format': formatId,
    '@duration': formatFrameTime(offsetFrames, sequenceRate),
    '@tcStart': '0s',
    '@tcFormat': 'NDF',
    spine: { 'asset-clip': clipElements },
  };
}

/** Returns an FCPXML 1.9 project with the clips of every aligned video, and a marker for each mark. */
export function formatFcpxml(source: ExportSource): string {
  const assets = source.videos.map(video => createAsset(video, source.videos));
  const name = convertToSingleLine(source.session.name);
  const fcpxml = {
    '@version': '1.9',
    resources: {
      format: assets.map(createFormatElement),
      asset: assets.map(createAssetElement),
    },
    library: {
      event: {
        '@name': name,
        project: { '@name': name, sequence: createSequenceElement(source) },
      },
    },
  };
  return formatXml({ fcpxml }, { doctype: 'fcpxml' });
}
