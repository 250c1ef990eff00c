export { ReviewScreen as default } from '../../features/recordings/review/review-screen';
