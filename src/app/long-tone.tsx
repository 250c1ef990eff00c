export { LongToneScreen as default } from '../features/long-tone/long-tone-screen';
