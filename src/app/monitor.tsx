export { MonitorScreen as default } from '../features/monitor/monitor-screen';
