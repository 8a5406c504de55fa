import { getAppPort } from '../ports';
import { runExpo } from './runExpo';
import { startPackHost } from './startPackHost';

startPackHost();
runExpo(['start', '--web', '--localhost', '--port', String(getAppPort())]);
