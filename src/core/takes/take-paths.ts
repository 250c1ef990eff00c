import { format } from 'date-fns/format';
import * as v from 'valibot';

import { formatTimestamp } from '../model/dates';
import { type Recording, type SourceTool, SourceToolSchema } from '../model/recording';

/** Holds exactly one WAV file for each take, and nothing else. */
export const TAKES_DIRECTORY = 'takes';

const SIDECAR_DIRECTORY = 'take-sidecars';
const AUDIO_PATH_PATTERN = /^takes\/(\d{1,14})_([a-z]+)_([^_]+)(?:_([^_]+))?\.wav$/;

/** What is known about a take when it starts. */
export interface TakeMetadata {
  id: string;
  startDate: Date;
  sourceTool: SourceTool;
  trackId: string | null;
}

/** The name holds the metadata, so that a take whose row was never saved can be recovered whole. */
export function formatAudioPath({ startDate, sourceTool, id, trackId }: TakeMetadata): string {
  const fields = [startDate.getTime(), sourceTool, id, trackId].filter((field) => field !== null);
  return `${TAKES_DIRECTORY}/${fields.join('_')}.wav`;
}

/** Returns null for a path that `formatAudioPath` cannot have produced. */
export function parseAudioPath(path: string): TakeMetadata | null {
  const [, startMs, sourceTool, id, trackId = null] = AUDIO_PATH_PATTERN.exec(path) ?? [];
  if (!v.is(SourceToolSchema, sourceTool)) return null;
  return { id, startDate: new Date(Number(startMs)), sourceTool, trackId };
}

export function getPitchLinePath(takeId: string): string {
  return `${SIDECAR_DIRECTORY}/${takeId}.pitch`;
}

export function getSummaryPath(takeId: string): string {
  return `${SIDECAR_DIRECTORY}/${takeId}.json`;
}

/** Exists only for a take that was sung with a track. */
export function getAlignmentPath(takeId: string): string {
  return `${SIDECAR_DIRECTORY}/${takeId}.alignment`;
}

/** Builds the row of a new take, named after its date and time. */
export function createRecording(metadata: TakeMetadata, durationSec: number): Recording {
  const { id, startDate, sourceTool, trackId } = metadata;
  return {
    id,
    name: format(startDate, 'd MMM yyyy, HH:mm:ss'),
    fileUri: formatAudioPath(metadata),
    durationSec,
    createdAt: formatTimestamp(startDate),
    sourceTool,
    trackId,
  };
}
