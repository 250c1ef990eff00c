export { WarmUpScreen as default } from '../../features/warm-ups/run/warm-up-screen';
