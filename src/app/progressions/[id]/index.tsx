export { PlayerScreen as default } from '../../../features/piano/player/player-screen';
