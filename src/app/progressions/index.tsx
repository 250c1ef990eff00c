export { ProgressionsScreen as default } from '../../features/piano/progressions-screen';
