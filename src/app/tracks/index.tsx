export { TracksScreen as default } from '../../features/tracks/list/tracks-screen';
