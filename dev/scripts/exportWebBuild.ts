import { runExpo } from './runExpo';

runExpo(['export', '--platform', 'web', '--output-dir', 'dist']);
