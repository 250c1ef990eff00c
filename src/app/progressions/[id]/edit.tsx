export { EditProgressionScreen as default } from '../../../features/piano/editor/edit-progression-screen';
