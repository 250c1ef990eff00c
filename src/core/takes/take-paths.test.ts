import { SourceToolSchema } from '../model/recording';
import { formatAudioPath, parseAudioPath } from './take-paths';

test.each(SourceToolSchema.options)('the path of a %s take holds its metadata', (sourceTool) => {
  const trackId = sourceTool === 'track' ? 'b-2' : null;
  const metadata = { id: 'a-1', startDate: new Date(1_799_000_000_123), sourceTool, trackId };

  expect(parseAudioPath(formatAudioPath(metadata))).toEqual(metadata);
});

test.each(['takes/.DS_Store', 'takes/song.wav', 'takes/1_unknown_a.wav'])(
  '%s is not a take',
  (path) => expect(parseAudioPath(path)).toBeNull(),
);
