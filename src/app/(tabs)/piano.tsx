export { PianoScreen as default } from '../../features/piano/piano-screen';
