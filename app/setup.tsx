export { FirstLaunchScreen as default } from '../components/family/FirstLaunchScreen';
