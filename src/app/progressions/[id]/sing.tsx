export { ChordSingingScreen as default } from '../../../features/piano/singing/chord-singing-screen';
