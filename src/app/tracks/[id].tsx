export { TrackScreen as default } from '../../features/tracks/singing/track-screen';
