export { NewProgressionScreen as default } from '../../features/piano/editor/new-progression-screen';
