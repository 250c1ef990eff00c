export { WarmUpsScreen as default } from '../../features/warm-ups/list/warm-ups-screen';
