import { useMutation } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import type { ExportSource } from '../exports/ExportSource';
import type { ExportFormatId } from '../exports/formats';
import {
  selectAlignedVideos,
  selectDefaultOriginVideo,
} from '../exports/timeline';
import { shareExportFile } from '../operations/shareExportFile';
import { useMarks } from './useMarks';
import { useSession } from './useSessions';
import { useSessionVideos } from './useSessionVideos';
import { useSettings } from './useSettings';
import { useTags } from './useTags';

type ExportSourceResult =
  | { status: 'loading' | 'missing' }
  | { status: 'error'; refetch: () => void }
  | { status: 'ready'; source: ExportSource };

/** A session's records for export, with the default time origin. */
export function useExportSource(sessionId: string): ExportSourceResult {
  const sessionQuery = useSession(sessionId);
  const marksQuery = useMarks(sessionId);
  const tagsQuery = useTags();
  const settingsQuery = useSettings();
  const videosQuery = useSessionVideos(sessionId);

  const session = sessionQuery.data?.session;
  const marks = marksQuery.data;
  const tags = tagsQuery.data;
  const settings = settingsQuery.data;
  const sessionVideos = videosQuery.data;
  const source = useMemo(() => {
    if (!session || !marks || !tags || !settings || !sessionVideos) {
      return null;
    }
    const videos = selectAlignedVideos(sessionVideos, session.startedAt);
    const records = {
      session,
      marks,
      tags,
      settings,
      videos,
      originVideo: null,
    };
    return { ...records, originVideo: selectDefaultOriginVideo(records) };
  }, [session, marks, tags, settings, sessionVideos]);

  const queries = [
    sessionQuery,
    marksQuery,
    tagsQuery,
    settingsQuery,
    videosQuery,
  ];
  if (queries.some(query => query.isError)) {
    const refetch = () => queries.forEach(query => void query.refetch());
    return { status: 'error', refetch };
  }
  if (queries.some(query => query.isPending)) {
    return { status: 'loading' };
  }
  return source ? { status: 'ready', source } : { status: 'missing' };
}

type ShareExportResult = {
  mutate: (formatId: ExportFormatId) => void;
  /** True while the file is being written, and not while the share sheet is open. */
  isPending: boolean;
} & (
  | { error: Error; variables: ExportFormatId }
  | { error: null; variables: ExportFormatId | undefined }
);

/** `error` is that of the write or of the share sheet, and `variables` is the latest format. */
export function useShareExportFile(source: ExportSource): ShareExportResult {
  const services = useServices();
  const [shareError, setShareError] = useState<Error | null>(null);
  const mutation = useMutation({
    mutationFn: (formatId: ExportFormatId) => {
      setShareError(null);
      return shareExportFile(services, formatId, source, setShareError);
    },
  });
  return mutation.isSuccess && shareError
    ? { ...mutation, error: shareError }
    : mutation;
}
